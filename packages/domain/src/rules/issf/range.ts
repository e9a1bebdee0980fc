import type { RulesChapter } from '../rules-document';

export const ISSF_RANGE_CHAPTERS: readonly RulesChapter[] = [
  {
    id: 'safety',
    title: { en: 'Safety', es: 'Seguridad' },
    entries: [
      {
        reference: '6.2.2.2',
        en: [
          'Safety flags',
          'Any gun out of its case carries a brightly coloured flag, except while you are allowed to use it. In an air gun the line goes the full length of the barrel. You are warned if you forget it and disqualified if you refuse.'
        ],
        es: [
          'Banderas de seguridad',
          'Toda arma fuera de su funda lleva una bandera de color vivo, salvo mientras se permite usarla. En las de aire, el hilo recorre todo el cañón. Olvidarla supone un aviso; negarse a ponerla, la descalificación.'
        ]
      },
      {
        reference: '6.2.2.3, 6.2.2.6',
        en: [
          'Handling the gun',
          'Keep the muzzle pointed somewhere safe at all times, and aim it downrange before you close the action. Unload the gun and open it before you lay it down.'
        ],
        es: [
          'Manejo del arma',
          'Mantén siempre el cañón en una dirección segura y apunta hacia los blancos antes de cerrar el mecanismo. Descarga y abre el arma antes de dejarla en la mesa.'
        ]
      },
      {
        reference: '6.2.2.4, 6.2.2.5, 6.2.2.7',
        en: [
          'Leaving the firing point',
          'Before a gun goes into its case it must be empty, open, flagged and seen by a range officer. While anyone is in front of the line, guns stay flagged and untouched.'
        ],
        es: [
          'Al dejar el puesto',
          'Antes de enfundar, el arma debe estar vacía, abierta, con la bandera puesta y revisada por un árbitro. Mientras haya alguien delante de la línea, las armas llevan bandera y no se tocan.'
        ]
      },
      {
        reference: '6.2.3.2, 6.2.3.3, 6.2.3.4',
        en: [
          'Loading',
          'You may load at your firing point once the command is given, and nowhere else. A gun is treated as loaded as soon as ammunition or a full magazine is in contact with it. In rifle, Air Pistol and 50m Pistol you load one round each time.'
        ],
        es: [
          'Carga',
          'Solo se carga en el puesto y después de la voz de mando. Un arma se considera cargada en cuanto la toca la munición o un cargador lleno. En carabina, Pistola Aire y Pistola 50 m se carga de uno en uno.'
        ]
      },
      {
        reference: '6.2.4.1',
        en: [
          'Dry firing',
          'Dry fire at the firing line or in the area set aside for it. Anywhere else it is forbidden.'
        ],
        es: [
          'Tiro en seco',
          'Se puede tirar en seco en la línea de tiro o en la zona señalada para ello. En cualquier otro lugar está prohibido.'
        ]
      },
      {
        reference: '6.2.4.2, 6.7.6.2',
        en: [
          'Air cylinders',
          'It is up to you to see that your cylinder has not expired. None is valid for more than 10 years.'
        ],
        es: [
          'Bombonas de aire',
          'Te corresponde comprobar que la bombona no ha caducado. Ninguna vale más de 10 años.'
        ]
      },
      {
        reference: '6.2.5.1',
        en: [
          'Hearing protection',
          'You must protect your ears on 25, 50 and 300 m ranges. Protectors that amplify or receive sound are not for competitors, unless the jury allows them because of a hearing impairment.'
        ],
        es: [
          'Protección auditiva',
          'Es obligatoria en las galerías de 25, 50 y 300 m. Los tiradores no pueden usar protectores que amplifiquen o reciban sonido, salvo que el jurado los autorice por una pérdida de audición.'
        ]
      },
      {
        reference: '6.2.1.6, 6.12.6.3',
        en: [
          'Danger on the range',
          'If you see something unsafe, report it to an official straight away. Handling a gun dangerously ends in disqualification.'
        ],
        es: [
          'Peligro en la galería',
          'Si ves algo inseguro, avisa de inmediato a un árbitro. Manejar un arma de forma peligrosa supone la descalificación.'
        ]
      },
      {
        reference: '6.6.3.4, 6.7.4.3, 6.7.4.4',
        en: [
          'Phones and electronic devices',
          "Leave phones and sound players off the field of play. Electronic training aids may not be used in a match or in pre-event training, so this app's timer is only for practice."
        ],
        es: [
          'Móviles y aparatos electrónicos',
          'En la zona de competición no se admiten teléfonos ni reproductores de sonido. Tampoco se pueden usar ayudas electrónicas en la prueba ni en el entrenamiento previo, así que el cronómetro de esta aplicación es solo para entrenar.'
        ]
      }
    ]
  },
  {
    id: 'commands',
    title: { en: 'Commands and times', es: 'Voces de mando y tiempos' },
    entries: [
      {
        reference: '6.11.1.1, 8.7.6.1',
        en: [
          'Call to the line',
          'Competitors are called 25 minutes ahead of the start at 10, 50 and 300 m. At 25 m the call comes 13 minutes ahead.'
        ],
        es: [
          'Llamada a los puestos',
          'Se llama a los tiradores 25 minutos antes del comienzo en 10, 50 y 300 m. En 25 m, 13 minutos antes.'
        ]
      },
      {
        reference: '6.11.1.1, 6.11.1.2',
        en: [
          'Sighters and match shots',
          'At 10, 50 and 300 m you have 15 minutes for preparation and unlimited sighters, with a warning when 30 seconds remain. From MATCH FIRING… START, each shot is scored. The time left is announced at 10 and at 5 minutes.'
        ],
        es: [
          'Disparos de ensayo y de competición',
          'En 10, 50 y 300 m tienes 15 minutos de preparación y disparos de ensayo sin límite, con un aviso a falta de 30 segundos. Desde la voz de comienzo de la competición puntúan todos los disparos. Se avisa cuando quedan 10 y 5 minutos.'
        ]
      },
      {
        reference: '8.7.6.1, 8.7.6.2, 8.7.6.3',
        en: [
          'A 25 m series',
          'The event opens with 3 minutes in which you may handle the pistol and dry fire. On LOAD you have a minute to put up to five rounds in a single magazine. ATTENTION starts the series, and the light turns green 7 seconds later.'
        ],
        es: [
          'Una serie de 25 m',
          'La prueba empieza con 3 minutos en los que puedes manejar la pistola y tirar en seco. A la voz de CARGUEN tienes un minuto para poner hasta cinco cartuchos en un solo cargador. ATENCIÓN inicia la serie, y la luz verde se enciende 7 segundos después.'
        ]
      },
      {
        reference: '8.7.2',
        en: [
          'Ready position',
          'For series of 20 seconds or less, and before each shot of the 3/7 stage, wait with your arm lowered to within 45° of the vertical.'
        ],
        es: [
          'Posición de preparado',
          'En las series de 20 segundos o menos, y antes de cada disparo del tiro rápido 3/7, espera con el brazo bajado, a no más de 45° de la vertical.'
        ]
      },
      {
        reference: '8.11',
        en: [
          '25 m courses of fire',
          'Standard Pistol is four five-shot series in 150 seconds each, four in 20 and four in 10. 25m Pistol and Centre Fire are six precision series of 240 seconds, then six rapid series that give 3 seconds for each shot with 7 between. Rapid Fire Pistol is two stages, each of two series in 8, 6 and 4 seconds.'
        ],
        es: [
          'Programas de 25 m',
          'Pistola Estándar son cuatro series de cinco disparos en 150 segundos, cuatro en 20 y cuatro en 10. Pistola 25 m y Fuego Central son seis series de precisión de 240 segundos y seis de tiro rápido, con 3 segundos por disparo y 7 de espera. Pistola Velocidad son dos fases, cada una con dos series de 8, de 6 y de 4 segundos.'
        ]
      },
      {
        reference: '6.2.3.6',
        en: [
          'STOP and UNLOAD',
          'STOP means no further shot. On UNLOAD, clear both gun and magazine and make the gun safe. With an air gun, get permission before you discharge it.'
        ],
        es: [
          'ALTO y DESCARGUEN',
          'Tras ALTO no se dispara más. A la voz de DESCARGUEN, vacía el arma y el cargador y déjala segura. Con un arma de aire, pide permiso antes de descargarla.'
        ]
      }
    ]
  },
  {
    id: 'malfunctions',
    title: {
      en: 'Malfunctions and interruptions',
      es: 'Interrupciones y averías'
    },
    entries: [
      {
        reference: '6.13.2.1, 8.9.4.1',
        en: [
          'Allowable malfunctions',
          'These are faults of the gun or ammunition: a cartridge that does not fire, a bullet lodged in the barrel, or a gun that fails although the trigger released. At 25 m they also include jams, broken parts, doubling, and a case that is not extracted or ejected.'
        ],
        es: [
          'Interrupciones admisibles',
          'Son fallos del arma o de la munición: un cartucho que no dispara, una bala alojada en el cañón o un arma que no funciona aunque haya saltado el disparador. En 25 m también lo son los encasquillamientos, las piezas rotas, las ráfagas y la vaina que no se extrae o no se expulsa.'
        ]
      },
      {
        reference: '6.13.2.2, 8.9.4.2',
        en: [
          'Non-allowable malfunctions',
          "These are your own doing: the safety catch was on, the gun was empty or wrongly loaded, you opened the action, or an electronic trigger's battery ran out. At 25 m they also include a loose magazine, unsuitable ammunition, not letting the trigger reset, and handling the mechanism before it is inspected."
        ],
        es: [
          'Interrupciones no admisibles',
          'Son las que causa el tirador: seguro puesto, arma vacía o mal cargada, abrir el mecanismo o agotar la pila del disparador electrónico. En 25 m también lo son el cargador mal encajado, la munición inadecuada, no dejar volver el gatillo y tocar el mecanismo antes de la inspección.'
        ]
      },
      {
        reference: '6.13.3, 6.13.4',
        en: [
          'Repairs at 10, 50 and 300 m',
          'The clock keeps running while you mend a gun. You may change to another only after an allowable malfunction.'
        ],
        es: [
          'Reparaciones en 10, 50 y 300 m',
          'El tiempo sigue corriendo mientras reparas el arma. Solo puedes cambiarla por otra tras una interrupción admisible.'
        ]
      },
      {
        reference: '8.9.1, 8.9.2, 8.9.3',
        en: [
          'Claiming a malfunction at 25 m',
          'Hold the pistol as it is, pointing at the targets, and put up your other hand. Standard Pistol allows two claims in the match; the other events one in each stage; a sighting series none. A repair or replacement may take 15 minutes and earns another sighting series.'
        ],
        es: [
          'Reclamar una interrupción en 25 m',
          'Sigue empuñando la pistola hacia los blancos y levanta la otra mano. En Pistola Estándar se admiten dos en toda la prueba; en las demás, una por fase; en la serie de ensayo, ninguna. Hay 15 minutos para reparar o cambiar el arma, y otra serie de ensayo.'
        ]
      },
      {
        reference: '8.9.4.5, 8.9.4.6',
        en: [
          'Scoring after a malfunction at 25 m',
          'In Standard Pistol you repeat the series and keep the five worst values of both attempts. In Rapid Fire you repeat it and keep the worst value on each target. In 25m Pistol and Centre Fire you complete it, with 48 seconds for each precision shot still owed.'
        ],
        es: [
          'Puntuación tras una interrupción en 25 m',
          'En Pistola Estándar se repite la serie y cuentan los cinco peores valores de los dos intentos. En Velocidad se repite y cuenta el peor de cada blanco. En Pistola 25 m y Fuego Central se completa, con 48 segundos por cada disparo de precisión pendiente.'
        ]
      },
      {
        reference: '6.11.3, 6.11.4, 8.8.1',
        en: [
          'Delays and late arrival',
          'A stoppage of more than 3 minutes that you did not cause is added to your time. If it passes 5 minutes, or you are moved, you also get 5 extra minutes and more sighters. At 25 m a sighting series follows a stoppage of more than 15 minutes. Latecomers get no more time unless the delay was out of their hands.'
        ],
        es: [
          'Demoras y retrasos',
          'Una parada de más de 3 minutos ajena a ti se suma a tu tiempo. Si pasa de 5 minutos, o te cambian de puesto, recibes además 5 minutos y nuevos disparos de ensayo. En 25 m hay serie de ensayo tras una parada de más de 15 minutos. Quien llega tarde no tiene más tiempo, salvo por causas ajenas a su voluntad.'
        ]
      }
    ]
  }
];
