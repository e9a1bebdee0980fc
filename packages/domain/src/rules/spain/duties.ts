import type { RulesChapter } from '../rules-document';

export const SPAIN_DUTY_CHAPTERS: readonly RulesChapter[] = [
  {
    id: 'duties',
    title: { en: 'Dates and duties', es: 'Plazos y obligaciones' },
    entries: [
      {
        id: 'yearly-activity',
        reference: 'RA 138',
        en: [
          'Yearly sporting activity',
          'Every year the federations tell the Guardia Civil who has competed, and in which class. After a year with no sporting activity, force majeure aside, licence F is lost and must be deposited with the guns. The article does not say whether it means a calendar year or any twelve months.'
        ],
        es: [
          'Actividad deportiva anual',
          'Cada año las federaciones comunican a la Guardia Civil quién ha competido y en qué clase. Tras un año sin actividad deportiva, salvo fuerza mayor, se pierde la licencia F y hay que depositarla junto con las armas. El artículo no aclara si es un año natural o doce meses cualesquiera.'
        ]
      },
      {
        id: 'federation-card',
        reference: 'RA 96.5, 137; Ley 39/2022, 23.2, 49',
        en: [
          'Federation card and insurance',
          'Only federation members may hold licence F. It is revoked if you lose your sporting accreditation, which the federation reports within 15 days. To enter an official national competition you need a federation licence and insurance against risks to your health; a regional licence shows the cost of that insurance apart.'
        ],
        es: [
          'Licencia federativa y seguro',
          'La licencia F es solo para federados. Se revoca si pierdes la habilitación deportiva, y la federación lo comunica en un plazo de 15 días. Para participar en una competición oficial estatal necesitas licencia federativa y un seguro que cubra los riesgos para la salud; la licencia autonómica indica aparte el coste de ese seguro.'
        ]
      },
      {
        reference: 'RA 97.2',
        en: [
          'Showing that you hunt or shoot',
          'When you apply for D, or for E to hold shotguns, the authorities check that you really hunt or practise the sport. A hunting licence or a federation card serves as proof.'
        ],
        es: [
          'Acreditar la caza o el tiro',
          'Al pedir la D, o la E para escopetas, se comprueba que de verdad cazas o practicas el deporte. Sirven como prueba la licencia de caza o la tarjeta federativa.'
        ]
      },
      {
        reference: 'RA 89.5, 90.4',
        en: [
          'Getting a guía and presenting the gun',
          'A guía is issued only once you prove that the gun will be kept securely. At each inspection you present the gun yourself, or send someone with your written authorisation.'
        ],
        es: [
          'Obtener la guía y presentar el arma',
          'La guía solo se expide si acreditas que el arma se guardará con seguridad. En cada revista presentas tú el arma, o lo hace otra persona con tu autorización escrita.'
        ]
      },
      {
        reference: 'Orden INT/96/2022',
        en: [
          'Other recognised events',
          'Competition guns are also recognised for running target, practical shooting with pistol, rifle, mini rifle or shotgun, PRS, centre-fire high precision, clay targets, and the black-powder events Núñez de Castro, Freire y Brull and Piñal.'
        ],
        es: [
          'Otras modalidades reconocidas',
          'También hay armas de concurso para blanco móvil, recorridos de tiro con pistola, rifle, minirrifle o escopeta, PRS, alta precisión de fuego central, plato y las pruebas de pólvora negra Núñez de Castro, Freire y Brull y Piñal.'
        ]
      }
    ]
  }
];
