import { AuthoritiesScreen } from './AuthoritiesScreen';

export const authorityScreens = { Authorities: AuthoritiesScreen };
