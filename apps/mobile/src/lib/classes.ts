import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: {
    theme: {
      text: [
        'display',
        'title',
        'heading',
        'subhead',
        'body',
        'small',
        'caption',
        'micro'
      ],
      container: ['form', 'page']
    }
  }
});

/** Joins class names; of two that set the same style, the later one wins. */
export function classes(...names: ClassValue[]): string {
  return merge(clsx(names));
}
