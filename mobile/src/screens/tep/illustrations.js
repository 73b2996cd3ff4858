const ILLUSTRATION_BY_CAAB_CODE = {
  39020002: require('../../../assets/tep/green-turtle.webp'),
  39020001: require('../../../assets/tep/loggerhead-turtle.webp'),
  39020003: require('../../../assets/tep/hawksbill-turtle.webp'),
  39020005: require('../../../assets/tep/flatback-turtle.webp'),
  39020004: require('../../../assets/tep/olive-ridley-turtle.webp'),
  39021001: require('../../../assets/tep/leatherback-turtle.webp'),
  41206001: require('../../../assets/tep/dugong.webp'),
  41116010: require('../../../assets/tep/australian-snubfin-dolphin.webp'),
  41116014: require('../../../assets/tep/australian-humpback-dolphin.webp'),
  41116020: require('../../../assets/tep/indo-pacific-bottlenose-dolphin.webp'),
  41116001: require('../../../assets/tep/common-dolphin.webp'),
  41112006: require('../../../assets/tep/humpback-whale.webp'),
  41112001: require('../../../assets/tep/dwarf-minke-whale.webp'),
  37025001: require('../../../assets/tep/green-sawfish.webp'),
  37025004: require('../../../assets/tep/dwarf-sawfish.webp'),
  37025003: require('../../../assets/tep/largetooth-sawfish.webp'),
  37025002: require('../../../assets/tep/narrow-sawfish.webp'),
  37010003: require('../../../assets/tep/white-shark.webp'),
  37008001: require('../../../assets/tep/grey-nurse-shark.webp'),
  37010001: require('../../../assets/tep/shortfin-mako.webp'),
  37018041: require('../../../assets/tep/speartooth-shark.webp'),
  37041005: require('../../../assets/tep/reef-manta-ray.webp'),
  39125007: require('../../../assets/tep/olive-sea-snake.webp'),
  39125021: require('../../../assets/tep/elegant-sea-snake.webp'),
  39140002: require('../../../assets/tep/estuarine-crocodile.webp'),
  40041045: require('../../../assets/tep/wedge-tailed-shearwater.webp'),
  40047005: require('../../../assets/tep/brown-booby.webp'),
  40048006: require('../../../assets/tep/pied-cormorant.webp'),
  40046001: require('../../../assets/tep/australian-pelican.webp'),
  37282027: require('../../../assets/tep/whites-seahorse.webp'),
  37282098: require('../../../assets/tep/dunckers-pipehorse.webp'),
  37311077: require('../../../assets/tep/black-rockcod.webp'),
};

const TYPICAL_CAAB_CODE_BY_GROUP = {
  turtle: '39020002',
  dugong: '41206001',
  dolphin: '41116020',
  whale: '41112006',
  sawfish: '37025001',
  shark_ray: '37010003',
  sea_snake: '39125007',
  crocodile: '39140002',
  seabird: '40047005',
  syngnathid: '37282027',
  fish: '37311077',
};

export function hasOwnIllustration({ caabCode }) {
  return caabCode in ILLUSTRATION_BY_CAAB_CODE;
}

/** Returns the species' illustration, or else that of a typical species of its `group`. */
export function getIllustration({ caabCode, group }) {
  const typicalCaabCode = TYPICAL_CAAB_CODE_BY_GROUP[group] ?? TYPICAL_CAAB_CODE_BY_GROUP.fish;
  return ILLUSTRATION_BY_CAAB_CODE[caabCode] ?? ILLUSTRATION_BY_CAAB_CODE[typicalCaabCode];
}
