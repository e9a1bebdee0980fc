import type { RulesChapter } from '../rules-document';

export const SPAIN_LICENCE_CHAPTERS: readonly RulesChapter[] = [
  {
    id: 'categories',
    title: { en: 'Categories of guns', es: 'Categorías de armas' },
    entries: [
      {
        reference: 'RA 2.13, 3, 96',
        en: [
          'Handguns',
          'Every pistol and revolver, even a .22, is category 1, and sport shooters hold them under licence F. A gun counts as short if its barrel is no longer than 30 cm or the whole gun no longer than 60 cm.'
        ],
        es: [
          'Armas cortas',
          'Todas las pistolas y revólveres, también los del .22, son de 1.ª categoría, y el tirador deportivo los tiene con licencia F. Un arma es corta si su cañón no pasa de 30 cm o su longitud total no pasa de 60 cm.'
        ]
      },
      {
        reference: 'RA 3, 96',
        en: [
          'Rifles and shotguns',
          'Big-game rifles (category 2.2) need licence D. Licence E is for .22 rimfire rifles (3.1), shotguns (3.2), air guns above 24.2 J (3.3) and crossbows (7.2). A rifle or shotgun classed as a competition gun may be held under F instead.'
        ],
        es: [
          'Rifles, carabinas y escopetas',
          'Los rifles de caza mayor (categoría 2.ª 2) requieren licencia D. La licencia E ampara las carabinas del .22 (3.ª 1), las escopetas (3.ª 2), las armas de aire de más de 24,2 J (3.ª 3) y las ballestas (7.ª 2). Si un rifle, una carabina o una escopeta es arma de concurso, puede tenerse con la F.'
        ]
      },
      {
        reference: 'RA 3, 54.3, 105',
        en: [
          'Air guns',
          'Up to 24.2 J they are category 4. You may keep one at home after its sale is reported to the mayor and the Guardia Civil. To take it out you need a card from the town hall, which is good only in that municipality.'
        ],
        es: [
          'Armas de aire comprimido',
          'Hasta 24,2 J son de 4.ª categoría. Puedes tenerlas en casa una vez declarada la venta al alcalde y a la Guardia Civil. Para sacarlas necesitas una tarjeta del ayuntamiento, que solo vale en ese municipio.'
        ]
      },
      {
        id: 'air-gun-card',
        reference: 'RA 105',
        en: [
          'Air gun cards A and B',
          'Card A is for repeating and semi-automatic air guns (4.1): six at most, for 5 years, from the age of 14. Card B is for single-shot ones (4.2), with no limit on number or time. A town hall can set tighter limits.'
        ],
        es: [
          'Tarjetas de armas A y B',
          'La tarjeta A es para armas de aire de repetición y semiautomáticas (4.ª 1): seis como máximo, por 5 años y desde los 14 de edad. La B es para las de un solo tiro (4.ª 2), sin límite de número ni de tiempo. El ayuntamiento puede fijar límites más estrictos.'
        ]
      }
    ]
  },
  {
    id: 'licences',
    title: { en: 'Licences', es: 'Licencias' },
    entries: [
      {
        id: 'licence-f',
        reference: 'RA 129, 130, 132, 134',
        en: [
          'Licence F',
          'This is the licence for competition guns. It requires sporting accreditation and lasts 5 years. Third class covers one gun, which cannot be a free pistol; second class covers six; first class, ten.'
        ],
        es: [
          'Licencia F',
          'Es la licencia de las armas de concurso. Exige habilitación deportiva y dura 5 años. La de tercera clase ampara un arma, que no puede ser pistola libre; la de segunda, seis; la de primera, diez.'
        ]
      },
      {
        id: 'licence-d',
        reference: 'RA 100',
        en: [
          'Licence D',
          'It lasts 5 years and covers up to five rifles of category 2.2.'
        ],
        es: [
          'Licencia D',
          'Dura 5 años y ampara hasta cinco rifles de la categoría 2.ª 2.'
        ]
      },
      {
        id: 'licence-e',
        reference: 'RA 101',
        en: [
          'Licence E',
          'It lasts 5 years and covers twelve guns, of which no more than six may be shotguns and no more than six sporting rifles.'
        ],
        es: [
          'Licencia E',
          'Dura 5 años y ampara doce armas, de las que como máximo seis pueden ser escopetas y seis, carabinas.'
        ]
      },
      {
        reference: 'RA 97.1, 102; RD 2487/1998, 8',
        en: [
          'Applying',
          'Adults who are Spanish or live in Spain apply at their local Intervención de Armas of the Guardia Civil. Take your identity document, a certificate of criminal record, and a report of physical and mental fitness less than 3 months old. There is an exam for shotguns and big-game rifles.'
        ],
        es: [
          'Solicitud',
          'Los mayores de edad españoles o residentes la piden en la Intervención de Armas de la Guardia Civil de su domicilio. Hay que llevar el documento de identidad, el certificado de antecedentes penales y un informe de aptitud psicofísica de menos de 3 meses. Para escopetas y rifles de caza mayor hay examen.'
        ]
      },
      {
        id: 'renewal',
        reference: 'RA 97.1, 103, 104, 134',
        en: [
          'Renewal and endorsement',
          'To renew, you apply anew and bring your guns to be inspected. Applying before the expiry date can get you a temporary permit for 3 months. A licence issued to someone over 67 needs an endorsement, with a fresh fitness report, 3 years after issue; other dates may be set for health reasons.'
        ],
        es: [
          'Renovación y visado',
          'Para renovar se presenta una nueva solicitud y se llevan las armas a revista. Si la pides antes de que caduque, pueden darte una autorización temporal de 3 meses. La licencia expedida a un mayor de 67 años debe visarse, con un nuevo informe de aptitud, a los 3 años de su expedición; por motivos de salud pueden fijarse otros plazos.'
        ]
      },
      {
        reference: 'RA 137.1, 138.2',
        en: [
          'Keeping licence F',
          'You forfeit it if you lose your sporting accreditation, or if you go a year without taking part in the sport for any reason short of force majeure.'
        ],
        es: [
          'Conservar la licencia F',
          'Se pierde al perder la habilitación deportiva, o al pasar un año sin actividad deportiva salvo por fuerza mayor.'
        ]
      },
      {
        reference: 'RA 165',
        en: [
          'An expired licence',
          'Hand in the guns and their documents at the Intervención de Armas without delay. Guns left there for a year can be destroyed.'
        ],
        es: [
          'Licencia caducada',
          'Hay que depositar sin demora las armas y su documentación en la Intervención de Armas. Las que pasen allí un año pueden destruirse.'
        ]
      },
      {
        reference: 'RA 100.4, 132.2, 136',
        en: [
          'Buying a gun',
          'Licences F and D come with the right to a first gun, and you need a separate authorisation for each one after it. For F, the federation certifies that the gun is a competition gun.'
        ],
        es: [
          'Comprar un arma',
          'Las licencias F y D dan derecho a la primera arma, y cada una de las siguientes necesita su propia autorización. Con la F, la federación certifica que es un arma de concurso.'
        ]
      },
      {
        reference: 'RA 109',
        en: [
          'Minors',
          'A special permit lets young people shoot until they turn 18, supervised by an adult with licence D, E or F, and only for hunting or in events with a junior category. The lowest age is 14 for categories 3.2 and 3.3, and 16 for .22 and big-game rifles.'
        ],
        es: [
          'Menores',
          'Una autorización especial les permite tirar hasta cumplir los 18, bajo la supervisión de un adulto con licencia D, E o F, y solo para cazar o en pruebas con categoría júnior. La edad mínima es de 14 años para las categorías 3.ª 2 y 3.ª 3, y de 16 para carabinas del .22 y rifles de caza mayor.'
        ]
      }
    ]
  },
  {
    id: 'papers',
    title: { en: "Each gun's papers", es: 'Documentación del arma' },
    entries: [
      {
        id: 'guia',
        reference: 'RA 88, 89, 142',
        en: [
          'Ownership certificate (guía)',
          "Each firearm has its own guía de pertenencia, which goes wherever the gun goes, whether it is used, stored or moved. Spare barrels and calibre conversions are listed on it. A sport gun's guía bears the letters T.D.E."
        ],
        es: [
          'Guía de pertenencia',
          'Cada arma de fuego tiene su guía, que la acompaña siempre: al usarla, guardarla o transportarla. En ella constan los cañones y calibres intercambiables. La de un arma deportiva lleva las letras T.D.E.'
        ]
      },
      {
        id: 'inspection',
        reference: 'RA 90',
        en: [
          'Inspection (revista)',
          'Guns are inspected when the licence is renewed, every 5 years. The guía is annulled if two inspections running are missed.'
        ],
        es: [
          'Revista de armas',
          'Las armas pasan revista al renovar la licencia, cada 5 años. La guía se anula si se falta a dos revistas seguidas.'
        ]
      },
      {
        reference: 'RA 91, 93, 94',
        en: [
          'Lending, selling and inheriting',
          'You may lend a gun for sport to a person allowed to use it, along with its guía and your written consent. A sale goes through the Intervención de Armas, to a buyer with a licence. When an owner dies, the heirs have 6 months to hand the guns in.'
        ],
        es: [
          'Préstamo, venta y herencia',
          'Puedes prestar un arma para uso deportivo a quien esté autorizado a usarla, junto con su guía y tu permiso por escrito. La venta se hace a través de la Intervención de Armas, a un comprador con licencia. Si fallece el titular, los herederos tienen 6 meses para depositar las armas.'
        ]
      },
      {
        reference: 'RA 144, 145',
        en: [
          'Loss or theft',
          'If a gun or its documents go missing or are stolen, notify the authorities immediately.'
        ],
        es: [
          'Pérdida o robo',
          'Si pierdes un arma o su documentación, o te las roban, comunícalo de inmediato a las autoridades.'
        ]
      },
      {
        reference: 'RA 112, 113',
        en: [
          'Travel in the European Union',
          'Guns travel between member states with a European Firearms Pass, which is issued for up to 5 years.'
        ],
        es: [
          'Viajes por la Unión Europea',
          'Para viajar con armas entre Estados miembros se usa la Tarjeta Europea de Armas de Fuego, que se expide por un máximo de 5 años.'
        ]
      }
    ]
  }
];
