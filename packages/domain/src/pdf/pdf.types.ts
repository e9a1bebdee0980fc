/** Lengths are points, 72 to an inch. A page is A4. */
export const PAGE = { width: 595, height: 842, margin: 40 } as const;

export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const PDF_COLORS = {
  ink: '#1A1512',
  muted: '#6B6460',
  line: '#DDD8D2',
  fill: '#F2EDE8',
  primary: '#FF4D00'
} as const;

export interface TextStyle {
  size?: number;
  isBold?: boolean;
  /** As #RRGGBB, like every colour here. */
  color?: string;
  align?: 'left' | 'center' | 'right';
}

interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

interface Point {
  x: number;
  y: number;
}

/** Measured from the drawing's top left corner, with y downwards. A text's y is its baseline. */
export type PdfShape =
  | (Point & TextStyle & { type: 'text'; text: string })
  | (Point & Paint & { type: 'rect'; width: number; height: number })
  | (Point & Paint & { type: 'circle'; radius: number })
  | (Paint & { type: 'line'; points: readonly Point[] });

export interface PdfTable {
  type: 'table';
  /** Widths are shared out by `flex`, 1 by default. */
  columns: readonly {
    title: string;
    flex?: number;
    align?: TextStyle['align'];
  }[];
  rows: readonly (readonly (string | undefined)[])[];
}

export type PdfBlock =
  | { type: 'heading'; text: string; level?: 1 | 2 }
  | (TextStyle & { type: 'text'; text: string })
  | PdfTable
  /** `CONTENT_WIDTH` wide, and never split between pages. */
  | { type: 'drawing'; height: number; shapes: readonly PdfShape[] }
  | { type: 'page-break' };

export interface PdfContent {
  title: string;
  subtitle?: string;
  /** On every page, beside its number. */
  footer?: string;
  /** A BCP 47 tag, for screen readers. */
  language: string;
  blocks: readonly PdfBlock[];
}
