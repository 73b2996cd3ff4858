import { TepGuideScreen } from './TepGuideScreen';
import { TepPhotosScreen } from './TepPhotosScreen';
import { TepReportScreen } from './TepReportScreen';
import { TepSpeciesScreen } from './TepSpeciesScreen';

export const tepScreens = {
  TepGuide: TepGuideScreen,
  TepSpecies: TepSpeciesScreen,
  TepReport: TepReportScreen,
};

export const officerTepScreens = { TepPhotos: TepPhotosScreen };
