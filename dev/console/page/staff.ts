import type { SeedStaff } from '../../seed/staff';
import { createElement, getElement } from './dom';

const ROLE_LABELS = { carer: 'Carer', nurse: 'Nurse', lead: 'Lead' };
const THEME_LABELS = { light: 'Light', dark: 'Dark', highContrast: 'High contrast' };
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

function createStaffRow(member: SeedStaff): HTMLElement {
  const details = [
    ROLE_LABELS[member.role],
    member.languageOverride && LANGUAGE_NAMES.of(member.languageOverride),
    member.themeOverride && THEME_LABELS[member.themeOverride],
  ];
  const detailLabel = createElement('small', {}, details.filter(Boolean).join(' · '));
  return createElement(
    'li',
    {},
    createElement('span', { className: 'row-label' }, member.displayName, detailLabel),
    createElement('code', { className: 'pin' }, member.pin),
  );
}

export function renderStaff(staff: SeedStaff[]): void {
  getElement('first-pin').textContent = staff[0]?.pin ?? '';
  getElement('staff').append(...staff.map(createStaffRow));
}
