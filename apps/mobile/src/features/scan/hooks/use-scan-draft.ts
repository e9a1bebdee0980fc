import { SCAN_DRAFT, type ScanDraft } from '@/features/scan/scan.repository';
import { useLocalValue } from '@/store/use-records';

export function useScanDraft(): ScanDraft | undefined {
  return useLocalValue<ScanDraft>(SCAN_DRAFT)[0];
}
