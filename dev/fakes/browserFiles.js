function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

function pickFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, upload: file });
    };
    input.click();
  });
}

/** Downloads what a phone would share. A PDF is downloaded as the HTML that it is printed from. */
export const browserFiles = {
  async sharePdf({ html, fileName }) {
    downloadBlob(new Blob([html], { type: 'text/html' }), `${fileName}.html`);
  },

  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    downloadBlob(await response.blob(), fileName);
  },

  pickDocument: () => pickFile(''),
  pickImage: () => pickFile('image/*'),
};
