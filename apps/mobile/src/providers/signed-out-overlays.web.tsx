import type { PropsWithChildren } from 'react';
import { Snackbar } from '@/components/ui/snackbar';

/** No sheets, questions or gestures: their libraries would add 200 KB to Sign-in. */
export function SignedOutOverlays({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <Snackbar />
    </>
  );
}
