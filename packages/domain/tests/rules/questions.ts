import type { RulesLanguage } from '../../src/rules/rules-document';

type Question = readonly [query: string, ...englishTitles: string[]];

/** Questions as shooters type them, each with the entries that answer it. Model-written and model-labelled. */
export const QUESTIONS: Record<RulesLanguage, readonly Question[]> = {
  es: [
    [
      'peso del gatillo',
      'Air pistol: trigger and size',
      '25 m pistols: trigger and size'
    ],
    ['cuantas balas puedo comprar al año', 'Ammunition purchase limits'],
    [
      'cuántas municiones puedo tener en casa',
      'How much ammunition you may hold'
    ],
    ['caducidad de la botella de aire', 'Air cylinders'],
    ['se me ha caducado la licencia', 'An expired licence'],
    ['renovar permiso de armas', 'Renewal and endorsement'],
    ['tiempos pistola standard', '25 m courses of fire'],
    [
      'se me encasquilla la pistola',
      'Allowable malfunctions',
      'Claiming a malfunction at 25 m'
    ],
    ['qué armero necesito', 'Gun safes'],
    ['puedo tirar con vaqueros', 'Dress code'],
    ['empate a puntos', 'Breaking ties'],
    ['he tirado a la diana de otro', 'Crossfires'],
    ['cuantos tiros de prueba', 'Sighters and match shots'],
    ['puede tirar mi hijo de 15 años', 'Minors'],
    ['me han robado la pistola', 'Loss or theft'],
    ['vender un arma', 'Lending, selling and inheriting'],
    ['usar el movil en una tirada', 'Phones and electronic devices'],
    ['cuanta polvora puedo guardar', 'Reloading limits'],
    ['llego tarde a la competición', 'Delays and late arrival'],
    ['es legal el silenciador', 'Prohibited items'],
    ['viajar a Francia con armas', 'Travel in the European Union'],
    ['psicotécnico', 'Applying', 'Renewal and endorsement'],
    ['tamaño del diez', 'Target sizes'],
    ['ampliación de cupo', 'Special ammunition permit']
  ],
  en: [
    ['minimum trigger weight air pistol', 'Air pistol: trigger and size'],
    ['how many rounds can I buy', 'Ammunition purchase limits'],
    [
      'my gun jammed',
      'Allowable malfunctions',
      'Claiming a malfunction at 25 m'
    ],
    ['can I wear boots for pistol', 'Pistol shoes'],
    ['how heavy can my air rifle be', 'Air rifle'],
    ['shot on the wrong target', 'Crossfires'],
    ['tiebreak', 'Breaking ties'],
    ['how long is sighting time', 'Sighters and match shots'],
    ['are electronic ear defenders allowed', 'Hearing protection'],
    ['red dot on a pistol', 'Sights and compensators'],
    ['fired an extra shot', 'Too many shots'],
    ['dispute a score', "Challenging a shot's value", 'Protests and appeals'],
    ['renewing my license', 'Renewal and endorsement'],
    ['can my coach talk to me', 'Coaching and equipment checks'],
    ['driving with ammo', 'Ammunition in a car'],
    ['jacket thickness', 'Rifle jacket and trousers']
  ]
};
