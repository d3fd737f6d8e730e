import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone, getContactChannel } from '@flagfall/rules/contacts.js';
import { getFirstName } from '@flagfall/rules/names.js';
import {
  contactConfirmationSchema,
  createPersonalDetailsSchema,
  createVehicleSchema,
} from '@flagfall/rules/schemas/accounts.js';
import { getCountries, getExampleNumber } from 'libphonenumber-js/mobile';
import mobileExamples from 'libphonenumber-js/mobile/examples';

const FIELD_SCHEMAS = {
  ...createPersonalDetailsSchema({ country: 'IN', isSmsEnabled: true }).shape,
  ...createVehicleSchema(2027).shape,
  ...contactConfirmationSchema.shape,
};

const ACCEPTED_INPUTS = [
  {
    field: 'phone',
    expected: '+919876543210',
    inputs: [
      '+91 098765 43210',
      '098765 43210',
      '9876543210',
      '91 98765 43210',
      '0091 98765 43210',
      '(+91) 98765-43210',
      '98765.43210\n',
      '98765\u00a043210',
      '\u202a+91 98765\u201143210\u202c',
      'tel:+919876543210',
      '＋９１９８７６５４３２１０',
      '٩٨٧٦٥٤٣٢١٠',
      '९८७६५ ४३२१०',
      '৯৮৭৬৫৪৩২১০',
    ],
  },
  { field: 'phone', expected: '+59894231234', inputs: ['+598 94 231 234', '+598 094 231 234'] },
  {
    field: 'phone',
    expected: '+525555550142',
    inputs: ['+52 55 5555 0142', '+52 1 55 5555 0142', '0052 1 55 5555 0142'],
  },
  { field: 'plate', expected: 'GÖTX482', inputs: ['GÖ-TX 482', 'gö-tx 482'.normalize('NFD')] },
  { field: 'plate', expected: 'А123ВС77', inputs: ['а 123 вс 77'] },
  { field: 'plate', expected: '品川500さ12', inputs: ['品川 500 さ ・・12'] },
  { field: 'plate', expected: 'ঢাকাগ123456', inputs: ['ঢাকা গ ১২-৩৪৫৬'] },
  { field: 'phone', expected: '+447700900123', inputs: ['+44 (0)7700 900123'] },
  { field: 'phone', expected: '+15555550100', inputs: ['+1 (555) 555-0100'] },
  {
    field: 'email',
    expected: 'ana@example.com',
    inputs: [
      ' Ana@Example.COM ',
      'ana@example.com. ',
      'mailto:ana@example.com',
      '\ufeffana@example.com\u200b',
      'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    ],
  },
  { field: 'email', expected: "o'neil+cab@example.co.uk", inputs: ["O'Neil+cab@example.co.uk"] },
  { field: 'email', expected: null, inputs: ['', '  ', null, undefined] },
  {
    field: 'plate',
    expected: 'KA01AB1234',
    inputs: [
      'ka-01 ab-1234',
      ' KA.01.AB.1234 ',
      'KA–01•AB·1234',
      'ＫＡ０１ＡＢ１２３４',
      'KA ०१ AB १२३४',
    ],
  },
  { field: 'year', expected: 2020, inputs: [2020, '2020', ' 2020 ', '２０２０', '٢٠٢٠', '۲۰۲۰'] },
  { field: 'year', expected: 1990, inputs: ['1990'] },
  { field: 'year', expected: 2027, inputs: ['2027'] },
  { field: 'seats', expected: 2, inputs: ['2', '02', '๒'] },
  { field: 'seats', expected: 8, inputs: ['8'] },
  {
    field: 'code',
    expected: '004219',
    inputs: ['004219', '004 219', '004-219', ' 004219\n', '００４２１９', '٠٠٤٢١٩', '००४२१९'],
  },
  {
    field: 'fullName',
    expected: 'José Núñez',
    inputs: ['  José   Núñez ', 'José\u00a0Núñez\n', 'José Núñez'.normalize('NFD')],
  },
  { field: 'password', expected: ' contraseña ', inputs: [' contraseña '.normalize('NFD')] },
];

for (const { field, expected, inputs } of ACCEPTED_INPUTS) {
  test(`${field} ${JSON.stringify(expected)} is parsed from each way of typing it`, () => {
    for (const input of inputs) {
      assert.equal(FIELD_SCHEMAS[field].safeParse(input).data, expected, JSON.stringify(input));
    }
  });
}

const REFUSED_INPUTS = [
  {
    field: 'phone',
    expectedMessage: /full phone number/,
    inputs: ['', '12', 'call me', '+999 1234567', '9876543210 ext. 5', 9876543210],
  },
  {
    field: 'phone',
    expectedMessage: /too few or too many digits/,
    inputs: ['98765 4321', '98765 432100', '+598 1234', '+598 91 234 56'],
  },
  {
    field: 'email',
    expectedMessage: /such as name@example.com/,
    inputs: ['ana', 'ana@example', 'ana@example,com', 'a na@example.com', 'a@b.com, c@d.com'],
  },
  {
    field: 'plate',
    expectedMessage: /4 to 12 letters and digits/,
    inputs: ['', 'A-B 1', 'ABCDEFG123456', 'AB#1234', 'AB🚕1234'],
  },
  {
    field: 'year',
    expectedMessage: /from 1990 to 2027/,
    inputs: ['', '1985', '1989', '2028', '20', '2020.5', '2e3', null],
  },
  { field: 'seats', expectedMessage: /2 to 8 seats/, inputs: ['1', '9', '4+1', 4.5] },
  {
    field: 'code',
    expectedMessage: /6-digit code/,
    inputs: ['12345', '1234567', '12345O', 123456],
  },
  { field: 'fullName', expectedMessage: /full name/, inputs: ['', ' \u200b ', '\0'] },
  { field: 'password', expectedMessage: /8 characters or more/, inputs: ['', '1234567'] },
];

for (const { field, expectedMessage, inputs } of REFUSED_INPUTS) {
  test(`an invalid ${field} is refused with "${expectedMessage.source}"`, () => {
    for (const input of inputs) {
      const { error } = FIELD_SCHEMAS[field].safeParse(input);
      assert.match(error?.issues[0].message ?? 'accepted', expectedMessage, JSON.stringify(input));
    }
  });
}

test('a mobile number of every country is accepted in its national and displayed forms', () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, mobileExamples);
    const { phone } = createPersonalDetailsSchema({ country }).shape;
    for (const input of [example.formatNational(), formatPhone(example.number)]) {
      assert.equal(phone.safeParse(input).data, example.number, `${country} ${input}`);
    }
  }
});

test('email is required where SMS is not set up', () => {
  const { email } = createPersonalDetailsSchema({ country: 'IN', isSmsEnabled: false }).shape;

  assert.match(email.safeParse('').error.issues[0].message, /Enter an email/);
});

test('an identifier with a full-width @ is an email', () => {
  assert.equal(getContactChannel('ana＠example.com'), 'email');
});

test('Mexico’s former mobile prefixes are dropped from a national number', () => {
  const { phone } = createPersonalDetailsSchema({ country: 'MX' }).shape;

  for (const input of ['044 55 5555 0142', '045 55 5555 0142', '1 55 5555 0142']) {
    assert.equal(phone.safeParse(input).data, '+525555550142', input);
  }
});

const SHORT_NAMES = {
  'Rosa Pérez': 'Rosa',
  'Sra. Rosa Pérez': 'Rosa',
  'Sra.Rosa Pérez': 'Rosa',
  'MRS ROSA PEREZ': 'ROSA',
  'Prof. Dr. Rosa Pérez': 'Rosa',
  'Doña Rosa Pérez': 'Rosa',
  'Sra. Pérez': 'Sra. Pérez',
  'Pérez, Rosa': 'Pérez, Rosa',
  'Dr.': 'Dr.',
};

for (const [fullName, expected] of Object.entries(SHORT_NAMES)) {
  test(`"${fullName}" is addressed as "${expected}"`, () => {
    assert.equal(getFirstName(fullName), expected);
  });
}
