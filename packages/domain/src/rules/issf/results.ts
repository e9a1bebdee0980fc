import type { RulesChapter } from '../rules-document';

export const ISSF_RESULTS_CHAPTERS: readonly RulesChapter[] = [
  {
    id: 'scoring',
    title: {
      en: 'Scoring, ties and protests',
      es: 'Puntuación, desempates y reclamaciones'
    },
    entries: [
      {
        reference: '6.3.3.1, 6.3.3.2, 6.3.3.3',
        en: [
          'Whole rings and decimals',
          'Decimal scoring splits each ring into ten steps, up to 10.9. Air Rifle and 50m Prone qualify with decimals, and the other events with whole rings. Finals use decimals, apart from those at 25 m, which count hits.'
        ],
        es: [
          'Enteros y decimales',
          'La puntuación decimal divide cada zona en diez partes, hasta el 10,9. Carabina Aire y Tendido 50 m se clasifican con decimales, y las demás pruebas con enteros. Las finales usan decimales, salvo las de 25 m, que cuentan aciertos.'
        ]
      },
      {
        reference: '6.3.4',
        en: [
          'Target sizes',
          'The ten measures 11.5 mm in Air Pistol, 0.5 mm in Air Rifle, 10.4 mm in 50m Rifle, 50 mm on the precision target and 100 mm on the rapid-fire target, where the lowest ring is the five.'
        ],
        es: [
          'Medidas de los blancos',
          'El diez mide 11,5 mm en Pistola Aire, 0,5 mm en Carabina Aire, 10,4 mm en Carabina 50 m, 50 mm en el blanco de precisión y 100 mm en el de tiro rápido, cuya última zona es el cinco.'
        ]
      },
      {
        reference: '6.15.1',
        en: [
          'Breaking ties',
          'With whole rings, more inner tens wins. Next come the ten-shot series, counting back from the last; then single shots from the last, where an inner ten outranks a ten; then their decimals, on electronic targets. Anyone still level shares the place. Decimal events ignore inner tens and count back by series, then by shot.'
        ],
        es: [
          'Desempates',
          'Con enteros gana quien tenga más dieces interiores. Después se comparan las series de diez disparos desde la última; luego los disparos desde el último, donde un diez interior supera a un diez; y luego sus decimales, con blancos electrónicos. Si sigue el empate, se comparte el puesto. Con decimales no cuentan los dieces interiores: se compara por series y después por disparos.'
        ]
      },
      {
        reference: '6.16.5.2',
        en: [
          "Challenging a shot's value",
          'Speak up before you fire again (at 25 m, before the next series), or within 3 minutes if it was your last shot. If the electronic value stands you lose 2 points and pay the protest fee, unless it was a zero or no shot was recorded. No value can be challenged in a final, nor one from 9.5 up at 50 m.'
        ],
        es: [
          'Reclamar el valor de un disparo',
          'Dilo antes de volver a disparar (en 25 m, antes de la serie siguiente), o en 3 minutos si era el último. Si se confirma el valor electrónico pierdes 2 puntos y pagas la tasa de reclamación, salvo que fuera un cero o no se registrara el disparo. No se puede reclamar ningún valor en una final, ni los de 9,5 o más en 50 m.'
        ]
      },
      {
        reference: '6.16.3–6.16.6',
        en: [
          'Protests and appeals',
          'You have 10 minutes to contest posted results. Any other written protest is due in 20 minutes and costs 50 €; an appeal is due in 30 and costs 100 €.'
        ],
        es: [
          'Reclamaciones y apelaciones',
          'Tienes 10 minutos para impugnar los resultados publicados. Las demás reclamaciones escritas se presentan en 20 minutos y cuestan 50 €; las apelaciones, en 30, y cuestan 100 €.'
        ]
      }
    ]
  },
  {
    id: 'penalties',
    title: { en: 'Penalties', es: 'Penalizaciones' },
    entries: [
      {
        reference: '6.12.6',
        en: [
          'Cards',
          'A visible breach brings a yellow card (warning), then a green one (normally 2 points off), then a red one (disqualification). Concealing a breach on purpose brings the red card directly.'
        ],
        es: [
          'Tarjetas',
          'Una infracción visible conlleva tarjeta amarilla (aviso), después verde (normalmente, 2 puntos menos) y después roja (descalificación). Ocultarla a propósito supone la roja directa.'
        ]
      },
      {
        reference: '6.11.1.1, 6.11.1.2, 6.11.1.3',
        en: [
          'Early and late shots',
          'Firing before the sighting time turns your first match shot into a miss, or disqualifies you if it was unsafe. Firing in the pause before the match takes 2 points from that shot. Shots after STOP, and those left unfired, score nothing.'
        ],
        es: [
          'Disparos antes o después de tiempo',
          'Disparar antes del tiempo de ensayo convierte tu primer disparo de competición en un cero, o te descalifica si hubo peligro. Hacerlo en la pausa previa a la competición le resta 2 puntos. Los disparos posteriores al ALTO y los no efectuados valen cero.'
        ]
      },
      {
        reference: '6.11.2.1, 6.11.2.2',
        en: [
          'Releasing air',
          'Discharging an air gun before the preparation time earns a warning, and 2 points off after that. In the match, a discharge that leaves no hit is a miss.'
        ],
        es: [
          'Soltar el aire',
          'Soltar el aire antes del tiempo de preparación supone un aviso y, si se repite, 2 puntos menos. Durante la competición, una descarga sin impacto es un cero.'
        ]
      },
      {
        reference: '6.11.5, 8.8.2.1, 8.8.2.2',
        en: [
          'Too many shots',
          'Each surplus shot costs 2 points. At 10, 50 and 300 m the surplus shots are annulled; at 25 m your highest values are. Surplus sighters at 25 m cost 2 points each as well.'
        ],
        es: [
          'Disparos de más',
          'Cada disparo de más cuesta 2 puntos. En 10, 50 y 300 m se anulan los sobrantes; en 25 m, los de mayor valor. Los disparos de ensayo de más en 25 m también cuestan 2 puntos cada uno.'
        ]
      },
      {
        reference: '6.11.6.1, 6.11.6.3',
        en: [
          'Crossfires',
          "A match shot on somebody else's target counts as a miss. A sighter that lands on their match target costs you 2 points."
        ],
        es: [
          'Tiros cruzados',
          'Un disparo de competición en el blanco de otro tirador cuenta como cero. Uno de ensayo en su blanco de competición te cuesta 2 puntos.'
        ]
      },
      {
        reference: '8.7.6.2, 8.8.2.3',
        en: [
          'Loading faults at 25 m',
          'Loading a sixth round or a second magazine costs 2 points, and firing before LOAD disqualifies. If the pistol goes off between LOAD and a match series, stop and tell the range officer; 2 points come off the next series.'
        ],
        es: [
          'Faltas al cargar en 25 m',
          'Cargar un sexto cartucho o un segundo cargador cuesta 2 puntos, y disparar antes de CARGUEN descalifica. Si se escapa un tiro entre CARGUEN y una serie de competición, detente y avisa al árbitro; se restan 2 puntos de la serie siguiente.'
        ]
      },
      {
        reference: '8.7.4',
        en: [
          'Raising the arm early',
          'The first time, you are warned and repeat the series, keeping the lowest hits. The second time you also lose 2 points. The third time you are disqualified. Not lowering the arm enough is treated alike.'
        ],
        es: [
          'Levantar el brazo antes de tiempo',
          'La primera vez recibes un aviso y repites la serie, y cuentan los peores impactos. La segunda pierdes además 2 puntos. La tercera quedas descalificado. No bajar el brazo lo suficiente se trata igual.'
        ]
      },
      {
        reference: '6.7.9.1, 6.12.5',
        en: [
          'Coaching and equipment checks',
          'A coach may signal to you on the line but not talk: talking earns a warning and then 2 points off. Equipment that fails the check after the match disqualifies you.'
        ],
        es: [
          'Entrenador y control de equipo',
          'En la línea, el entrenador puede hacerte señas, pero no hablarte: hacerlo supone un aviso y después 2 puntos menos. No superar el control de equipo posterior a la prueba descalifica.'
        ]
      }
    ]
  },
  {
    id: 'finals',
    title: { en: 'Finals', es: 'Finales' },
    entries: [
      {
        reference: '6.17.1, 6.17.2',
        en: [
          '10 m finals',
          'Eight qualifiers begin level and fire up to 24 shots: two series of five in 250 seconds each, then single shots in 50 seconds. The last-placed shooter drops out after shots 12, 14, 16 and so on.'
        ],
        es: [
          'Finales de 10 m',
          'Los ocho clasificados parten de cero y hacen hasta 24 disparos: dos series de cinco en 250 segundos cada una y después disparos sueltos en 50 segundos. El último queda eliminado tras los disparos 12, 14, 16 y siguientes.'
        ]
      },
      {
        reference: '6.17.3',
        en: [
          '50 m 3 Positions final',
          'It runs to 35 shots. Ten kneeling and ten prone share 22 minutes. Standing follows, with two series of five in 250 seconds each and then single shots in 50 seconds.'
        ],
        es: [
          'Final de 50 m 3 Posiciones',
          'Consta de hasta 35 disparos. Diez de rodillas y diez tendido comparten 22 minutos. Sigue la posición de pie, con dos series de cinco en 250 segundos cada una y después disparos sueltos en 50 segundos.'
        ]
      }
    ]
  }
];
