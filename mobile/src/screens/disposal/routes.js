import { DisposalScreen } from './DisposalScreen';

export const disposalScreens = { Disposal: DisposalScreen };
