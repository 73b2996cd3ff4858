// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './account.json';
import admin from './admin.json';
import arrivals from './arrivals.json';
import auth from './auth.json';
import authorities from './authorities.json';
import common from './common.json';
import disposal from './disposal.json';
import effort from './effort.json';
import fields from './fields.json';
import form from './form.json';
import help from './help.json';
import home from './home.json';
import imports from './imports.json';
import inbox from './inbox.json';
import navigation from './navigation.json';
import notices from './notices.json';
import officer from './officer.json';
import outbox from './outbox.json';
import people from './people.json';
import position from './position.json';
import preTrip from './preTrip.json';
import quota from './quota.json';
import settings from './settings.json';
import submission from './submission.json';
import tep from './tep.json';
import tracker from './tracker.json';
import trips from './trips.json';

i18next.use(initReactI18next).init({
  lng: 'en-AU',
  resources: {
    'en-AU': {
      translation: {
        account,
        admin,
        arrivals,
        auth,
        authorities,
        common,
        disposal,
        effort,
        fields,
        form,
        help,
        home,
        imports,
        inbox,
        navigation,
        notices,
        officer,
        outbox,
        people,
        position,
        preTrip,
        quota,
        settings,
        submission,
        tep,
        tracker,
        trips,
      },
    },
  },
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
