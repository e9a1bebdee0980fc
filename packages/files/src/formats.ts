import type { Format } from './format';
import { disagXml } from './formats/disag-xml/disag-xml';
import { megalinkPdf } from './formats/megalink-pdf/megalink-pdf';
import { meytonPdf } from './formats/meyton-pdf/meyton-pdf';
import { meytonXml } from './formats/meyton-xml/meyton-xml';
import { ownExport } from './formats/own-export/own-export';
import { ownSheet } from './formats/own-sheet/own-sheet';
import { shotMarker } from './formats/shotmarker/shotmarker';
import { siusPdf } from './formats/sius-pdf/sius-pdf';
import { siusReport } from './formats/sius-report/sius-report';
import { siusData } from './formats/siusdata/siusdata';
import { targetScan } from './formats/targetscan/targetscan';

/** The first that recognises a file reads it. Any table may be a shooter's own, so that comes last. */
export const FORMATS: readonly Format[] = [
  ownExport,
  meytonXml,
  disagXml,
  megalinkPdf,
  siusPdf,
  meytonPdf,
  shotMarker,
  targetScan,
  siusReport,
  siusData,
  ownSheet
];
