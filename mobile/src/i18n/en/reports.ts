export const reports = {
  title: 'Report route',
  reason: 'Reason',
  reasons: {
    wrong: 'The route is wrong',
    unsafe: 'It is unsafe',
    private: "Private land or someone's home",
    other: 'Something else',
  },
  block: "Stop showing this author's routes",
  blockHint: 'You can undo this in Settings.',
  send: 'Send report',
  sent: 'Thanks, we will look at this route',
};
