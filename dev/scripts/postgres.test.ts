import { describeFailure, replaceDatabaseName } from './postgres';

const url = new URL('postgresql://developer@127.0.0.1:5432/braid');

it.each([
  ['ECONNREFUSED', /unreachable at 127.0.0.1:5432.*DATABASE_URL/],
  ['28P01', /refused the role "developer" in DATABASE_URL/],
  ['42501', /DATABASE_URL cannot create databases.*ALTER ROLE "developer" CREATEDB/],
])('names DATABASE_URL and the cause of error %s', (code, expected) => {
  expect(describeFailure(Object.assign(new Error('failure'), { code }), url)).toMatch(expected);
});

it('refuses a DATABASE_URL for another kind of database', () => {
  expect(() => replaceDatabaseName('sqlite:///braid.db', 'other')).toThrow('DATABASE_URL must');
});
