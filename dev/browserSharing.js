/** Text goes to the clipboard, and a file to the downloads folder. */
const sharing = {
  shareText: ({ text }) => navigator.clipboard.writeText(text),

  async shareFile({ name, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/plain' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  // A download leaves no copy behind.
  async sweep() {},
};

export default sharing;
