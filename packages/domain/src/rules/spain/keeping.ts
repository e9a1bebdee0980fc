import type { RulesChapter } from '../rules-document';

export const SPAIN_KEEPING_CHAPTERS: readonly RulesChapter[] = [
  {
    id: 'storage',
    title: { en: 'Storage', es: 'Custodia' },
    entries: [
      {
        reference: 'RA 100.5, 133.2; BOE-A-2025-387',
        en: [
          'Gun safes',
          'Handguns under licence F go in a grade III safe (UNE EN 1143-1), and category 2.2 rifles in one of grade I. A safe that holds both takes the higher grade. Count 4.5 litres for each handgun and 20 for each long gun. Members of a household can use the same safe.'
        ],
        es: [
          'Armeros y cajas fuertes',
          'Las armas cortas de la licencia F se guardan en una caja de grado III (UNE EN 1143-1), y los rifles de 2.ª 2 en una de grado I. Si contiene ambos, se exige el grado más alto. Calcula 4,5 litros por arma corta y 20 por arma larga. Los convivientes pueden compartir armero.'
        ]
      },
      {
        reference: 'RA 133.2',
        en: [
          'Storing competition guns',
          'A handgun is locked up complete. For a long gun it is enough to lock up the bolt or other essential parts. You may instead leave guns at approved club premises or with a custody company.'
        ],
        es: [
          'Custodia de las armas de concurso',
          'El arma corta se guarda completa. De la larga basta con guardar el cierre u otras piezas fundamentales. También puedes dejarlas en locales autorizados del club o en una empresa de custodia.'
        ]
      },
      {
        reference: 'RA 101.5; BOE-A-2025-387',
        en: [
          '.22 rifles and shotguns',
          'Keep them securely under lock, in such a way that nobody can get at a gun and its ammunition at once.'
        ],
        es: [
          'Carabinas del .22 y escopetas',
          'Guárdalas bajo llave en un lugar seguro, de modo que nadie pueda acceder a la vez al arma y a su munición.'
        ]
      },
      {
        reference: 'RA 100.5, 133.2',
        en: [
          'Storing ammunition',
          'Under licences D and F, cartridges have a lock of their own: either away from the guns, or in a locking compartment inside the safe.'
        ],
        es: [
          'Custodia de la munición',
          'Con las licencias D y F, los cartuchos tienen su propia cerradura: separados de las armas o en un compartimento con llave dentro del armero.'
        ]
      }
    ]
  },
  {
    id: 'transport',
    title: { en: 'Use and transport', es: 'Uso y transporte' },
    entries: [
      {
        reference: 'RA 133.1, 149.1',
        en: [
          'Taking guns to the range',
          'A gun under licence F may be fired only at an authorised range, and moved only for that. In town, keep it in its case or taken apart, and go straight between where it is kept and where it is used.'
        ],
        es: [
          'Llevar las armas al campo de tiro',
          'Un arma de la licencia F solo puede usarse en campos o galerías autorizados, y solo se traslada para ello. En zona urbana, llévala enfundada o desmontada, y únicamente entre el lugar donde se guarda y el de uso.'
        ]
      },
      {
        reference: 'RA 147.2',
        en: [
          'Alcohol, drugs and headphones',
          'It is forbidden to carry or use a gun under the influence of alcohol or drugs, or with headphones or earphones linked to a player or receiver.'
        ],
        es: [
          'Alcohol, drogas y auriculares',
          'Está prohibido portar o usar armas bajo los efectos del alcohol o las drogas, o con cascos o auriculares conectados a un reproductor o receptor.'
        ]
      },
      {
        reference: 'RC 167.3',
        en: [
          'Ammunition in a car',
          'In your own vehicle the limits are 150 cartridges for handguns, 200 for rifles and 5000 for shotguns. Ask for permission beforehand to take more to a competition.'
        ],
        es: [
          'Munición en el coche',
          'En un vehículo particular, los límites son 150 cartuchos de arma corta, 200 de arma larga rayada y 5000 de escopeta. Para llevar más a una competición hay que pedir permiso antes.'
        ]
      },
      {
        reference: 'RA 5.1',
        en: [
          'Prohibited items',
          'Private individuals may not own silencers; centre-fire magazines of more than 20 rounds for a handgun or 10 for a long gun; hollow-point ammunition for handguns; or bullets that are armour-piercing, explosive or incendiary.'
        ],
        es: [
          'Objetos prohibidos',
          'Los particulares no pueden tener silenciadores; cargadores de percusión central de más de 20 cartuchos para arma corta o 10 para arma larga; munición de punta hueca para arma corta; ni balas perforantes, explosivas o incendiarias.'
        ]
      }
    ]
  },
  {
    id: 'ammunition',
    title: { en: 'Ammunition and reloading', es: 'Munición y recarga' },
    entries: [
      {
        id: 'quota',
        reference: 'RC 136.1, 136.2, 136.4',
        en: [
          'Ammunition purchase limits',
          'Each year you may buy 100 cartridges for each handgun and 1000 for each rifled long gun, showing its guía and your identity document. Shotgun cartridges have no purchase quota. The regulation says "annual" without specifying a calendar or a rolling year.'
        ],
        es: [
          'Cupos de compra de munición',
          'Cada año puedes comprar 100 cartuchos por arma corta y 1000 por arma larga rayada, presentando su guía y tu documento de identidad. Los de escopeta no tienen cupo de compra. El reglamento dice «anuales», sin precisar si es año natural o móvil.'
        ]
      },
      {
        id: 'holding',
        reference: 'RC 136.1, 136.2, 136.4',
        en: [
          'How much ammunition you may hold',
          'Apart from the purchase quota, your stock is capped at 150 handgun cartridges, 200 rifle cartridges and 5000 shotgun cartridges.'
        ],
        es: [
          'Cuánta munición puedes tener',
          'Aparte del cupo de compra, el depósito se limita a 150 cartuchos de arma corta, 200 de arma larga rayada y 5000 de escopeta.'
        ]
      },
      {
        id: 'at-range',
        reference: 'RC 136.3',
        en: [
          'Ammunition bought at the range',
          "With licence F you may buy any amount at a club or federation's premises, provided that none of it is taken away."
        ],
        es: [
          'Munición comprada en el campo de tiro',
          'Con licencia F puedes comprar cualquier cantidad en las instalaciones del club o la federación, siempre que no salga de ellas.'
        ]
      },
      {
        id: 'permit',
        reference: 'RC 136.3',
        en: [
          'Special ammunition permit',
          'This personal permit lasts a year. It allows up to 10000 cartridges of .22 and another 5000 across all other calibres. You can be granted more when you show that they were used.'
        ],
        es: [
          'Autorización especial de munición',
          'Es personal y dura un año. Permite hasta 10000 cartuchos del .22 y otros 5000 entre los demás calibres. Pueden concederte más si justificas su consumo.'
        ]
      },
      {
        reference: 'RC 55.3, 104; ITC 15',
        en: [
          'Who may reload',
          "You may reload only for yourself, in a calibre for which you hold a licensed gun. It takes a course certificate, the Guardia Civil's authorisation, an approved press that is not automatic, and a safe of at least grade I for the components."
        ],
        es: [
          'Quién puede recargar',
          'Solo puedes recargar para ti, y en calibres de los que tengas un arma documentada. Hacen falta el certificado de un curso, la autorización de la Guardia Civil, una máquina homologada no automática y una caja de al menos grado I para los componentes.'
        ]
      },
      {
        id: 'reloading',
        reference: 'RC 104, 136, 167.4; ITC 15',
        en: [
          'Reloading limits',
          'You may keep 100 primers, 100 primed cases and 1 kg of powder, and transport 1 kg. Reloads count with factory ammunition towards the same limits. The dealer stamps component purchases on an annex, which you present when renewing the licence.'
        ],
        es: [
          'Límites de la recarga',
          'Puedes tener 100 pistones, 100 vainas con pistón y 1 kg de pólvora, y transportar 1 kg. La munición recargada se suma a la comprada para los mismos límites. El vendedor sella las compras de componentes en un anexo, que se presenta al renovar la licencia.'
        ]
      }
    ]
  },
  {
    id: 'fines',
    title: { en: 'Fines', es: 'Sanciones' },
    entries: [
      {
        reference: 'LOPSC 36.12, 39',
        en: [
          'Fines',
          'A minor offence costs 100 to 600 €, a serious one 601 to 30000 €, and a very serious one 30001 to 600000 €. Exceeding the limits on buying, keeping or carrying, or neglecting the security measures, is a serious offence unless it amounts to a crime.'
        ],
        es: [
          'Multas',
          'Una infracción leve cuesta de 100 a 600 €; una grave, de 601 a 30000 €; y una muy grave, de 30001 a 600000 €. Superar los límites de compra, depósito o transporte, o incumplir las medidas de seguridad, es infracción grave cuando no constituye delito.'
        ]
      }
    ]
  }
];
