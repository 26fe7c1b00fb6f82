import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { MEDICINE_NAME_LENGTH } from '@cradlenote/core/validation/entry.js';
import { searchMedicines } from '../../server/services/medicines.js';

const CODES = createRequire(import.meta.url)('../../server/data/medicines.json');

const names = (query) => searchMedicines(query).map(({ name }) => name);

test('paracetamol, acetaminophen and their brands are one medicine', () => {
  for (const query of ['paracetamol', 'acetaminophen', 'calpol', 'tylenol']) {
    const [best] = searchMedicines(query);
    assert.ok(best.name.toLowerCase().startsWith(query));
    assert.equal(best.code, '161');
  }
  assert.deepEqual(searchMedicines('ibuprofen')[0], { name: 'Ibuprofen', code: '5640' });
});

test('the start of a name ranks first, then the start of a word, then the inside', () => {
  const found = names('iron');
  assert.equal(found[0], 'Iron (ferrous sulfate)');
  assert.ok(found.includes('Polysaccharide iron complex'));
  assert.equal(found.at(-1), 'Spironolactone');
});

test('case, accents, width, spaces and hyphens make no difference', () => {
  for (const query of [' PARACÉTAMOL ', 'ｐａｒａ']) {
    assert.equal(names(query)[0], 'Paracetamol (acetaminophen)');
  }
  for (const query of ['poly vi', 'polyvisol']) assert.deepEqual(names(query), ['Poly-Vi-Sol']);
  assert.ok(names('vit d').includes('Vitamin D (cholecalciferol)'));
});

test('signs are never a pattern, and an unknown name finds nothing', () => {
  for (const query of ['', '  ', '.*', '%', '(', '\0', 'constructor', 'くすり']) {
    assert.deepEqual(searchMedicines(query), []);
  }
});

test('a broad search gives 20 different names', () => {
  assert.equal(new Set(names('a')).size, 20);
});

test('every listed medicine fits an entry and is found first by its own name', () => {
  const listed = Object.entries(CODES);
  assert.ok(listed.length >= 300);
  for (const [name, code] of listed) {
    assert.ok(name.length <= MEDICINE_NAME_LENGTH);
    assert.match(code, /^\d{1,20}$/);
    assert.deepEqual(searchMedicines(name)[0], { name, code });
  }
});
