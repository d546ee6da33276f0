import { onTestFinished } from 'vitest';
import { startCompany, type CompanyOptions } from '../../testing/company';
import { planner, WEDNESDAY_MORNING } from './planner';

/** A company of two admins and two employees, on a Wednesday morning, for the length of one test. */
export async function openOffice(options: CompanyOptions = {}) {
  const company = await startCompany({ startAt: WEDNESDAY_MORNING, ...options });
  onTestFinished(() => company.stop());
  const claire = await company.addPerson('admin', 'Claire');
  const paul = await company.addPerson('admin', 'Paul');
  const amina = await company.addPerson('employee', 'Amina', { locale: 'fr' });
  const luis = await company.addPerson('employee', 'Luis');
  return { company, claire, paul, amina, luis, ...planner(company, claire, amina) };
}
