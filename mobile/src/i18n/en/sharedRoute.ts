export const sharedRoute = {
  title: 'Route',
  byYou: 'by you',
  hidden: 'This route was reported. Only you can see it until it has been reviewed.',
  sample: 'A generated sample. Nobody has run it, and it may not follow real paths.',
  download: 'Download',
  downloaded: 'Added to My Runs',
  openDownload: 'Open in My Runs',
};
