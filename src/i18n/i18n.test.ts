import openApiDocument from '../../server/openapi.json';
import { resources } from '.';

const { schemas } = openApiDocument.components;
const english = resources.en.translation;

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = texts =>
  listEntries(texts)
    .map(([key]) => key)
    .sort();

test('both languages have the same keys', () => {
  expect(listKeys(resources.zh.translation)).toEqual(listKeys(english));
});

test('a Chinese text uses no variable that its English text lacks', () => {
  const englishTexts = Object.fromEntries(listEntries(english));
  const usesUnknownVariable = ([key, text]) =>
    (text.match(/{{\w+}}/g) ?? []).some(
      variable => variable !== '{{count}}' && !englishTexts[key].includes(variable),
    );
  expect(listEntries(resources.zh.translation).filter(usesUnknownVariable)).toEqual([]);
});

test.each([
  ['ErrorCode', english.errors],
  ['NotificationKind', english.notificationKinds],
  ['AuditAction', english.auditActions],
])('every %s of the API has a text', (schemaName, texts) => {
  expect(Object.keys(texts).sort()).toEqual([...schemas[schemaName].enum].sort());
});

test.each(Object.keys(resources))('a notification text in %s uses only the params of its kind', language => {
  const definitions = schemas.NotificationKind['x-definitions'];
  const usesUnknownParam = ([key, text]) => {
    const [kind, textName] = key.split('.');
    const { requiredParams = [], optionalParams = [] } = definitions[kind];
    const isVariant = textName.includes('_');
    const paramNames = isVariant ? [...requiredParams, ...optionalParams] : requiredParams;
    return [...text.matchAll(/{{(\w+)/g)].some(([, name]) => !paramNames.includes(name));
  };
  expect(listEntries(resources[language].translation.notificationKinds).filter(usesUnknownParam)).toEqual([]);
});
