import fc from 'fast-check';
import { compareNames } from './samePerson';

test.each([
  ['Tia Lúcia', 'tia  lucia 💛', 'same'],
  ['Edu', 'Eduardo', 'alike'],
  ['Tia Lúcia', 'Lúcia Souza', 'alike'],
  ['Bia', 'Beatriz', 'alike'],
  ['Thiago', 'Tiago', 'alike'],
  ['Maria', 'Maria (2)', 'alike'],
  ['João S.', 'João da Silva', 'alike'],
  ['Maria Silva', 'Maria Souza', 'different'],
  ['Gabi', 'Gabriela', 'alike'],
  ['Aninha', 'Ana Reis', 'alike'],
  ['Marquinhos', 'Marcos', 'alike'],
  ['Zezinho', 'José', 'alike'],
  ['Fabi', 'Fabiana', 'alike'],
  ['Maria', 'Mariana', 'different'],
  ['Júlia', 'Juliana', 'different'],
  ['Gabriel', 'Gabriela', 'different'],
  ['Luís', 'Luiza', 'different'],
  ['Mãe do João', 'João', 'different'],
  ['Edu', 'Duda', 'different'],
  ['Mariana', 'Marina', 'different'],
  ['🌻', '🎸', 'different'],
])('%s and %s are %s', (a, b, verdict) => {
  expect(compareNames(a, b)).toBe(verdict);
});

test('the order of two names does not matter', () => {
  const name = fc.stringMatching(/^[abhz é()]{0,8}$/);
  fc.assert(
    fc.property(name, name, (a, b) => compareNames(a, b) === compareNames(b, a)),
    { seed: 1 },
  );
});
