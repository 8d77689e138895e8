/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

export async function shareGpx(fileName: string, gpx: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([gpx], { type: 'application/gpx+xml' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
