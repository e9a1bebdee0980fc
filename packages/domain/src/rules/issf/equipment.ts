import type { RulesChapter } from '../rules-document';

export const ISSF_EQUIPMENT_CHAPTERS: readonly RulesChapter[] = [
  {
    id: 'pistols',
    title: { en: 'Pistols', es: 'Pistolas' },
    entries: [
      {
        reference: '8.4, 8.12',
        en: [
          'Air pistol: trigger and size',
          'The trigger must hold at least 500 g. The pistol is 4.5 mm calibre, weighs no more than 1500 g with its accessories, and fits a box of 420 × 200 × 50 mm.'
        ],
        es: [
          'Pistola de aire: disparador y medidas',
          'El disparador (gatillo) debe aguantar al menos 500 g. La pistola es de calibre 4,5 mm, pesa como máximo 1500 g con sus accesorios y cabe en una caja de 420 × 200 × 50 mm.'
        ]
      },
      {
        reference: '8.4, 8.12',
        en: [
          '25 m pistols: trigger and size',
          'The trigger must hold at least 1000 g. With accessories and an empty magazine the pistol weighs no more than 1400 g, and it fits a box of 300 × 150 × 50 mm. The barrel is limited to 153 mm and the distance between the sights to 220 mm. Rimfire events use .22 LR; Centre Fire uses 7.62 to 9.65 mm.'
        ],
        es: [
          'Pistolas de 25 m: disparador y medidas',
          'El disparador (gatillo) debe aguantar al menos 1000 g. Con accesorios y cargador vacío, la pistola pesa como máximo 1400 g y cabe en una caja de 300 × 150 × 50 mm. El cañón se limita a 153 mm y la distancia entre miras a 220 mm. En percusión anular se usa el .22 LR; en Fuego Central, de 7,62 a 9,65 mm.'
        ]
      },
      {
        reference: '8.4, 8.12',
        en: [
          '50 m pistol',
          'It fires .22 LR, loaded singly. Its weight, size and trigger pull are not limited.'
        ],
        es: [
          'Pistola de 50 m',
          'Dispara .22 LR y se carga tiro a tiro. No tiene límite de peso, de medidas ni de presión del disparador.'
        ]
      },
      {
        reference: '8.4.2',
        en: [
          'Trigger test',
          'With the barrel vertical, the trigger has three attempts to lift the test weight. If it fails after the match, you are disqualified.'
        ],
        es: [
          'Control del disparador',
          'Con el cañón vertical, el disparador tiene tres intentos para levantar la pesa. No superar el control después de la prueba supone la descalificación.'
        ]
      },
      {
        reference: '8.4.1.2, 8.4.1.5, 8.4.1.6',
        en: [
          'Sights and compensators',
          "Pistols have open sights, with no lens, optical sight or fibre insert. An air pistol's barrel may be ported, but a 25 m pistol may not have a compensator."
        ],
        es: [
          'Miras y compensadores',
          'Las pistolas llevan miras abiertas, sin lentes, visores ni fibra óptica. El cañón de una pistola de aire puede ir perforado, pero las de 25 m no pueden llevar compensador.'
        ]
      },
      {
        reference: '8.4.1.1, 8.7.1',
        en: [
          'Grip and stance',
          'Shoot standing, with no support and one hand. Nothing may cover or brace the wrist, and that arm carries no watch or bracelet. You may chalk your hand, but not use resin or glue.'
        ],
        es: [
          'Empuñadura y posición',
          'Se tira de pie, sin apoyo y con una mano. Nada puede cubrir ni sujetar la muñeca, y en ese brazo no se lleva reloj ni pulsera. Puedes usar magnesio, pero no resina ni pegamento.'
        ]
      },
      {
        reference: '8.4.4',
        en: [
          'Pistol ammunition',
          'Projectiles must be of lead or a material as soft, with no jacket. Magnum loads are excluded from Centre Fire. In Rapid Fire the bullet weighs 2.53 g or more and reaches 250 m/s or more.'
        ],
        es: [
          'Munición de pistola',
          'Los proyectiles son de plomo o de un material igual de blando, sin camisa. En Fuego Central no se admiten cargas magnum. En Velocidad, la bala pesa al menos 2,53 g y alcanza al menos 250 m/s.'
        ]
      }
    ]
  },
  {
    id: 'rifles',
    title: { en: 'Rifles', es: 'Carabinas' },
    entries: [
      {
        reference: '7.4, 7.7.5',
        en: [
          'Air rifle',
          'Calibre 4.5 mm, with at most 5.5 kg of weight, 7.5 J of energy and 850 mm of system length. The trigger may be as light as you like, but not a set trigger. A palm rest, a thumb hole and a spirit level are all excluded.'
        ],
        es: [
          'Carabina de aire',
          'Calibre 4,5 mm, con un máximo de 5,5 kg de peso, 7,5 J de energía y 850 mm de longitud del sistema. El disparador puede ser tan ligero como quieras, pero no de pelo. No se admiten apoyo de mano, orificio para el pulgar ni nivel.'
        ]
      },
      {
        reference: '7.4, 7.7.5',
        en: [
          '50 m and 300 m rifles',
          'Both may weigh 8 kg and have any trigger, and a palm rest is for standing only. The calibre is .22 LR at 50 m and up to 8 mm at 300 m. A 300 m Standard rifle is held to 5.5 kg, a 762 mm barrel and a trigger of 1500 g or more that is not a set trigger.'
        ],
        es: [
          'Carabina de 50 m y fusil de 300 m',
          'Pueden pesar 8 kg y llevar cualquier disparador; el apoyo de mano solo se usa de pie. El calibre es .22 LR en 50 m y de hasta 8 mm en 300 m. El fusil estándar de 300 m se limita a 5,5 kg, un cañón de 762 mm y un disparador de al menos 1500 g que no sea de pelo.'
        ]
      },
      {
        reference: '7.4.1.5, 7.4.1.6',
        en: [
          'Rifle sights',
          'The sights may hold a single corrective lens but must not magnify. Compensators are not permitted.'
        ],
        es: [
          'Miras de carabina',
          'Las miras pueden llevar una sola lente correctora, pero sin aumentos. No se permiten compensadores.'
        ]
      },
      {
        reference: '7.5.8, 7.6.1',
        en: [
          'Positions, sling and roll',
          "In prone, the forearm in the sling makes at least 30° with the ground. In kneeling, the elbow sits between 100 mm in front of the knee's point and 150 mm behind it. The sling may be 40 mm wide and is taken off for standing. The kneeling roll may measure 25 × 18 cm."
        ],
        es: [
          'Posiciones, correa y rodillo',
          'Tendido, el antebrazo de la correa forma al menos 30° con el suelo. De rodillas, el codo queda entre 100 mm por delante de la punta de la rodilla y 150 mm por detrás. La correa puede medir 40 mm de ancho y no se usa de pie. El rodillo puede medir 25 × 18 cm.'
        ]
      }
    ]
  },
  {
    id: 'clothing',
    title: { en: 'Clothing', es: 'Ropa' },
    entries: [
      {
        reference: '6.20.2.8, 6.20.3',
        en: [
          'Dress code',
          'Do not compete in blue jeans, sandals, sleeveless T-shirts, or anything torn, camouflaged, plaid, khaki, olive or brown. Shorts and skirts reach to within 15 cm of the centre of the kneecap.'
        ],
        es: [
          'Normas de vestimenta',
          'No se compite con vaqueros azules, sandalias, camisetas sin mangas ni prendas rotas, de camuflaje, de cuadros, caqui, verde oliva o marrones. Los pantalones cortos y las faldas llegan al menos hasta 15 cm del centro de la rótula.'
        ]
      },
      {
        reference: '6.7.4.2, 6.7.8',
        en: [
          'Supports and blinders',
          'Tape or clothing that limits how you move is forbidden. You may cover the non-aiming eye with one blinder no wider than 30 mm; rifle and pistol shooters may not wear side blinders.'
        ],
        es: [
          'Sujeciones y tapaojos',
          'Están prohibidos los vendajes y las prendas que limiten el movimiento. Puedes cubrir el ojo que no apunta con un tapaojos de hasta 30 mm de ancho; en carabina y pistola no se admiten anteojeras laterales.'
        ]
      },
      {
        reference: '8.5',
        en: [
          'Pistol shoes',
          'Shoes leave the ankle bone uncovered. Their soles must flex by 22.5° when 15 N·m is applied.'
        ],
        es: [
          'Calzado de pistola',
          'El calzado deja libre el hueso del tobillo. La suela debe doblarse 22,5° al aplicarle 15 N·m.'
        ]
      },
      {
        reference: '7.5.2, 7.5.4.2',
        en: [
          'Rifle jacket and trousers',
          'The material may be 2.5 mm thick, 5 mm when folded and 10 mm where it is padded, and it must yield 3 mm or more on the stiffness gauge. The jacket has to close 80 mm beyond its normal fastening.'
        ],
        es: [
          'Chaqueta y pantalón de carabina',
          'El tejido puede tener 2,5 mm de grosor, 5 mm doblado y 10 mm en los refuerzos, y debe ceder al menos 3 mm en el medidor de rigidez. La chaqueta tiene que cruzar 80 mm más allá de su cierre normal.'
        ]
      },
      {
        reference: '7.5.3, 7.5.6, 7.5.8.8',
        en: [
          'Rifle boots, glove and cap',
          "Boots have uppers of up to 4 mm, are no taller than two thirds of their length, and are not for Prone events. The glove totals 16 mm at most and ends within 50 mm of the wrist. A cap's peak may project 80 mm."
        ],
        es: [
          'Botas, guante y gorra de carabina',
          'Las botas tienen una caña de hasta 4 mm de grosor, no superan en altura dos tercios de su longitud y no se usan en las pruebas de Tendido. El guante suma como máximo 16 mm y termina a no más de 50 mm de la muñeca. La visera puede sobresalir 80 mm.'
        ]
      }
    ]
  }
];
