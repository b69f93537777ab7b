import { saveBlob } from '@/shared/saveBlob';

export async function saveCsv(fileName: string, csv: string): Promise<void> {
  saveBlob(fileName, new Blob([csv], { type: 'text/csv;charset=utf-8' }));
}
