// Writes the server's CNAE and municipality tables. The data is IBGE's (CNAE-Subclasses 2.3 and the
// list of municipalities), as packaged by @brazilian-utils/brazilian-utils.
// Usage: node dev/scripts/generateReferenceTables.js
const fs = require('node:fs');
const path = require('node:path');
const {getCnae} = require('@brazilian-utils/brazilian-utils/get-cnae');
const {
  getMunicipalities,
} = require('@brazilian-utils/brazilian-utils/get-municipalities');

const OUTPUT_DIRECTORY = path.resolve('server/certame/reference/data');
const CNAE_LENGTH = 7;
const ACRONYM_PATTERN =
  /\b(glp|trr|stfc|srtt|scm|sme|voip|uti|ecg|eeg|otm|cd|dvd|aids)(?=s?\b)/g;

function convertToSentenceCase(text) {
  const lowercaseText = text.slice(1).toLowerCase();
  return (
    text[0] +
    lowercaseText.replace(ACRONYM_PATTERN, acronym => acronym.toUpperCase())
  );
}

// The package looks codes up but does not list them.
function listCnaeRows() {
  const rows = [];
  for (let number = 0; number < 10 ** CNAE_LENGTH; number++) {
    const cnae = getCnae(String(number).padStart(CNAE_LENGTH, '0'));
    if (cnae) {
      rows.push([cnae.code, convertToSentenceCase(cnae.description)]);
    }
  }
  return rows;
}

function writeTable(fileName, header, rows) {
  const lines = [header, ...rows].map(row => `${row.join('\t')}\n`);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), lines.join(''));
}

writeTable('cnae.tsv', ['code', 'name'], listCnaeRows());
writeTable(
  'municipalities.tsv',
  ['code', 'name', 'uf'],
  getMunicipalities().map(({code, name, stateCode}) => [code, name, stateCode]),
);
