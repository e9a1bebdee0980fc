import { ISSF_EQUIPMENT_CHAPTERS } from './issf/equipment';
import { ISSF_RANGE_CHAPTERS } from './issf/range';
import { ISSF_RESULTS_CHAPTERS } from './issf/results';
import type { RulesDocument } from './rules-document';
import { SPAIN_DUTY_CHAPTERS } from './spain/duties';
import { SPAIN_KEEPING_CHAPTERS } from './spain/keeping';
import { SPAIN_LICENCE_CHAPTERS } from './spain/licences';

export const RULES_DOCUMENTS: readonly [RulesDocument, RulesDocument] = [
  {
    id: 'issf',
    title: { en: 'ISSF regulations', es: 'Reglamento ISSF' },
    edition: {
      en: 'Edition 2025, third print, in force from 19 October 2026',
      es: 'Edición 2025, tercera impresión, en vigor desde el 19 de octubre de 2026'
    },
    notice: {
      en: 'An unofficial summary of the general, rifle and pistol rules. The official book prevails, and national or club matches may have rules of their own.',
      es: 'Resumen no oficial de las reglas generales, de carabina y de pistola. Prevalece el texto oficial, y las competiciones nacionales o de club pueden tener sus propias normas.'
    },
    links: [{ name: 'ISSF', url: 'https://www.issf-sports.org' }],
    chapters: [
      ...ISSF_RANGE_CHAPTERS,
      ...ISSF_EQUIPMENT_CHAPTERS,
      ...ISSF_RESULTS_CHAPTERS
    ]
  },
  {
    id: 'spain',
    title: { en: 'Spanish firearms rules', es: 'Normativa española de armas' },
    edition: {
      en: 'Consolidated texts as of 25 April 2026',
      es: 'Textos consolidados a 25 de abril de 2026'
    },
    notice: {
      en: 'A summary, not legal advice. RA is the firearms regulation (Real Decreto 137/1993), RC the ammunition regulation (Real Decreto 989/2015) and LOPSC the public safety act (Ley Orgánica 4/2015). The numbers are their articles.',
      es: 'Es un resumen, no asesoramiento jurídico. RA es el Reglamento de Armas (Real Decreto 137/1993); RC, el de cartuchería (Real Decreto 989/2015); y LOPSC, la ley de seguridad ciudadana (Ley Orgánica 4/2015). Los números son sus artículos.'
    },
    links: [
      {
        name: 'Real Decreto 137/1993',
        url: 'https://www.boe.es/eli/es/rd/1993/01/29/137'
      },
      {
        name: 'Real Decreto 989/2015',
        url: 'https://www.boe.es/eli/es/rd/2015/10/30/989'
      }
    ],
    chapters: [
      ...SPAIN_LICENCE_CHAPTERS,
      ...SPAIN_DUTY_CHAPTERS,
      ...SPAIN_KEEPING_CHAPTERS
    ]
  }
];
