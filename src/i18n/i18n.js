import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './en/auth.json';
import availability from './en/availability.json';
import block from './en/block.json';
import common from './en/common.json';
import errors from './en/errors.json';
import event from './en/event.json';
import planner from './en/planner.json';
import season from './en/season.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import teams from './en/teams.json';
import timetable from './en/timetable.json';
import travel from './en/travel.json';
import validation from './en/validation.json';
import weekend from './en/weekend.json';
import workspace from './en/workspace.json';

const translation = {
  auth,
  availability,
  block,
  common,
  errors,
  event,
  planner,
  season,
  settings,
  sync,
  teams,
  timetable,
  travel,
  validation,
  weekend,
  workspace,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Strings are drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});
