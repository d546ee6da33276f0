import type { Company } from '../../testing/company';

export async function requestCode(company: Company, email: string, locale?: string): Promise<string> {
  const { status } = await company.request('POST', '/auth/request', { email, locale });
  if (status !== 204) throw new Error(`/auth/request answered ${status}`);
  return company.announced.at(-1)!.slice(-6);
}

export async function signIn(company: Company, email: string, locale?: string) {
  const code = await requestCode(company, email, locale);
  return (await company.request('POST', '/auth/verify', { email, code })).body;
}

export const anotherCode = (code: string) => (code === '000000' ? '000001' : '000000');

export async function setActive({ server }: Company, userId: string, active: boolean) {
  await server.context.database.write('company', (sql) =>
    sql
      .updateTable('users')
      .set({ active: active ? 1 : 0 })
      .where('id', '=', userId)
      .execute(),
  );
}
