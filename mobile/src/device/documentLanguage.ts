export function useDocumentLanguage(): void {
  // Only a browser has a document to label.
}
