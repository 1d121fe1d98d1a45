/** The nearest thing to a share sheet that every desktop browser has is a download. */
export const share = {
  async send(uri, { name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
