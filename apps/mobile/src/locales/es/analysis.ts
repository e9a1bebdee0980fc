import type { analysis as english } from '@/locales/en/analysis';

export const analysis: typeof english = {
  target: {
    grid: 'Cuadrícula en milímetros',
    gridStep:
      'No se conocen las medidas de las zonas. Cada cuadro mide {{step}}.',
    picture_one: '{{face}} con {{count}} impacto',
    picture_other: '{{face}} con {{count}} impactos',
    wholeFace: 'Ver el blanco entero',
    zoomToGroup: 'Ampliar la agrupación',
    stage: 'Fase',
    series: 'Serie',
    allSeries: 'Todas',
    seriesNumber: 'Serie {{number}}',
    noPositions:
      'Estos disparos no tienen posición, así que no hay agrupación que dibujar. Márcalos en el blanco al anotarlos, escanea el cartón o usa un marcador electrónico.',
    noPositionsOrFace:
      'Estos disparos no tienen posición. En esta modalidad solo puede darla un marcador electrónico.',
    unplaced_one: '{{count}} disparo no tiene posición y no se dibuja.',
    unplaced_other: '{{count}} disparos no tienen posición y no se dibujan.'
  },
  figure: {
    group: 'Agrupación',
    potential: 'Potencial',
    meanRadius: 'Radio medio',
    rhythm: 'Ritmo',
    centre: 'Centro',
    ellipse: 'Elipse (2σ)',
    extremeSpread: 'Dispersión máxima',
    alreadyCentred: 'Agrupación ya centrada',
    noGain: 'Igual al centrar',
    ifCentred: '{{gain}} al centrar',
    unknownFace: 'Zonas sin medidas',
    needsPositions: 'Faltan posiciones',
    needsTimes: 'Faltan tiempos',
    seconds: '{{seconds}} s',
    deviation: '± {{seconds}} s'
  },
  shot: {
    start: 'Disparo a disparo',
    numberOf: 'Disparo {{number}} de {{total}}',
    label: 'Disparo {{number}}: {{value}}',
    sighter: 'Ensayo',
    sinceLast: '{{seconds}} s tras el anterior',
    previous: 'Disparo anterior',
    next: 'Disparo siguiente'
  },
  sights: {
    title: 'Corrección de miras',
    titleInClicks: 'Corrección de miras en clics',
    left: '{{amount}} a la izquierda',
    right: '{{amount}} a la derecha',
    up: '{{amount}} arriba',
    down: '{{amount}} abajo',
    centred: 'No hace falta corregir',
    basis_one: 'Hacia dónde llevar la agrupación, según {{count}} disparo.',
    basis_other: 'Hacia dónde llevar la agrupación, según {{count}} disparos.',
    fewShots: 'Haz al menos cinco antes de fiarte.',
    movedSince:
      'El registro de miras tiene un cambio de ese día o posterior, así que puede estar desfasada.',
    needsFirearm: 'Edita la sesión y elige su arma para verlo en clics.',
    needsClickValue:
      'Indica el valor del clic de esta arma para verlo en clics.',
    setClickValue: 'Indicar el valor del clic',
    log: 'Anotar en el registro de miras',
    logged: 'Esta corrección está en el registro de miras.',
    openEntry: 'Ver la anotación'
  },
  offset: {
    none: 'Centrado',
    left: '{{length}} a la izquierda',
    right: '{{length}} a la derecha',
    up: '{{length}} arriba',
    down: '{{length}} abajo'
  },
  series: {
    title: 'Series',
    shots_one: '{{count}} disparo',
    shots_other: '{{count}} disparos',
    total: 'Total'
  },
  zones: {
    title: 'Zonas',
    ring: 'Zona',
    shots: 'Disparos',
    share: '%',
    cumulative: 'Acum.',
    row: 'Zona {{ring}}. Disparos: {{shots}}, {{share}}. Acumulado: {{cumulative}}.'
  }
};
