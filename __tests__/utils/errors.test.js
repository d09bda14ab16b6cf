import {getErrorMessage} from '../../src/utils/errors';

function buildError(status, code) {
  return {
    isAxiosError: true,
    response: {status, data: {code, detail: 'Internal detail'}},
  };
}

test('a code is translated from any namespace', () => {
  expect(getErrorMessage(buildError(401, 'invalid_credentials'))).toBe(
    'E-mail ou senha incorretos.',
  );
});

test('the given namespace takes precedence', () => {
  expect(getErrorMessage(buildError(409, 'already_member'), 'members')).toBe(
    'Este e-mail já está na equipe ou já foi convidado.',
  );
});

test('an unknown code gets the message of its status', () => {
  expect(getErrorMessage(buildError(429, 'unknown_code'))).toBe(
    'Muitas tentativas. Aguarde alguns minutos e tente novamente.',
  );
});

test('an exception is never shown', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Algo deu errado do nosso lado. Tente novamente em instantes.',
  );
});
