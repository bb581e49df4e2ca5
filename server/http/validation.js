import AjvCompiler from '@fastify/ajv-compiler';
import { isEmail, normalEmail } from '../../domain/emails.js';
import { ApiError, malformed } from '../errors.js';
import { jsonParserFor } from './json.js';

const WORDING = {
  required: () => 'is required',
  pattern: ({ pattern }) => (pattern === '\\S' ? 'must not be blank' : 'is not valid'),
  format: ({ format }) => `must be a valid ${format.replace('-address', ' address')}`,
  enum: ({ allowedValues }) => `must be one of ${allowedValues.join(', ')}`,
  minLength: ({ limit }) => `must have at least ${limit} characters`,
  maxLength: ({ limit }) => `must have at most ${limit} characters`,
  maxItems: ({ limit }) => `must have at most ${limit} items`,
};

const formats = { 'email-address': (text) => isEmail(normalEmail(text)) };

const RULE_KEYWORDS = /^(pattern|minItems|(min|max)(Length|imum))$/;

/** Words the first thing that a schema found wrong with one part of a request. */
const schemaRefusal = ([{ instancePath, keyword, params, message }], part) => {
  const path = [...instancePath.split('/'), params.missingProperty].filter(Boolean).join('.');
  const sentence = `${path || part} ${WORDING[keyword]?.(params) ?? message}`;
  const fields = path ? { [path]: sentence } : undefined;
  if (keyword === 'maxItems') return new ApiError(413, 'too_large', sentence, { fields });
  if (part === 'body' && (RULE_KEYWORDS.test(keyword) || params.format in formats)) {
    return new ApiError(422, 'invalid', sentence, { fields });
  }
  return malformed(sentence, fields);
};

/** Parses bodies and checks requests against their schemas. Only URLs have their types coerced. */
export const checkInput = (app) => {
  const compilerWith = (coerceTypes) =>
    AjvCompiler()({}, { customOptions: { coerceTypes, formats, validateSchema: false } });
  const [exact, coercing] = [compilerWith(false), compilerWith(true)];
  // Compiling on first use keeps start-up short.
  app.setValidatorCompiler((route) => {
    let validate;
    return (input) => {
      validate ??= (route.httpPart === 'body' ? exact : coercing)(route);
      return validate(input) || { error: schemaRefusal(validate.errors, route.httpPart) };
    };
  });
  // Reply schemas describe, and do not filter: JSON.stringify is faster on free-form answers.
  app.setSerializerCompiler(() => JSON.stringify);
  app.addContentTypeParser('application/json', { parseAs: 'string' }, jsonParserFor(app));
  app.addHook('onRequest', ({ query, raw: { headers } }, reply, done) => {
    // Many HTTP clients give a type, often a form's, to a POST that has no body.
    if (headers['content-length'] === '0') delete headers['content-type'];
    // A filter left blank, as in `?formId=&from=`, is not given.
    for (const [name, value] of Object.entries(query)) if (value === '') delete query[name];
    done();
  });

  app.addHook('preValidation', (request, reply, done) => {
    if (request.body === undefined) request.body = {};
    done(request.url.includes('%00') ? malformed('The address holds a NUL character') : undefined);
  });
};
