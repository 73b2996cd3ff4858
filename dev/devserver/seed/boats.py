"""The fleet register: each boat with its skipper, licence and trackers."""

from dataclasses import dataclass, field

from devserver.seed import species


@dataclass(frozen=True)
class Gear:
    name: str
    effort_value: int
    effort_unit: str


HANDLINE = Gear("handline", 6, "hooks")
TROLL_LINE = Gear("troll line", 4, "hooks")
POTS = Gear("pots", 50, "pots")
DILLIES = Gear("dillies", 45, "pots")
OTTER_TRAWL = Gear("otter trawl", 5, "shots")
MESH_NET = Gear("small mesh net", 7, "net_hours")
DIVING = Gear("hand (diving)", 9, "diver_hours")


@dataclass(frozen=True)
class Boat:
    name: str
    # The digits from which the boat mark, licence numbers and tracker ids are built.
    serial_number: int
    skipper_name: str
    # Trips are fished under the first symbol.
    symbols: list[str]
    gear: Gear
    home_port: str
    position: tuple[float, float]
    buyer_number: str
    typical_catch_kg: dict[str, float]
    allocation_kg: dict[str, float] = field(default_factory=dict)
    # The age of the last ping of the primary vessel, then of each tender.
    # A tracker at 0 keeps pinging, and one at None has never pinged.
    ping_age_minutes: tuple[int | None, ...] = (0,)
    days_to_expiry: int = 280

    def get_tracker_id(self, vessel_index: int) -> str:
        return f"VT-{self.serial_number}{vessel_index:02}"


CORAL_DAWN = Boat(
    "Coral Dawn", 118, "Tess Marlowe", ["RQ", "L2", "SM", "T1", "L8", "N3"], HANDLINE,
    "Bowen", (-19.703, 148.855), "B1042",
    {species.CORAL_TROUT: 220, species.REDTHROAT_EMPEROR: 260},
    {"CT": 1000, "RTE": 820, "SM": 2500},
    ping_age_minutes=(0, 180),
)  # fmt: skip
REEF_RUNNER = Boat(
    "Reef Runner", 231, "Dan Okafor", ["RQ", "L2", "SM"], HANDLINE,
    "Mackay", (-20.612, 150.284), "B1187",
    {species.CORAL_TROUT: 640, species.REDTHROAT_EMPEROR: 410},
    {"CT": 4200, "RTE": 820, "OS": 1500, "SM": 1200},
    ping_age_minutes=(184, 0, 0),
)  # fmt: skip
MANGROVE_JACK = Boat(
    "Mangrove Jack", 342, "Mick Halloran", ["C1", "N11"], POTS,
    "Gladstone", (-23.702, 151.148), "B1263",
    {species.MUD_CRAB: 165},
    {"MUD": 3000},
)  # fmt: skip
SEA_WREN = Boat(
    "Sea Wren", 204, "Priya Raman", ["C2"], DILLIES,
    "Urangan", (-25.118, 152.951), "B1310",
    {species.SPANNER_CRAB: 380},
    {"C2": 14000},
)  # fmt: skip
MARLIN_STAR = Boat(
    "Marlin Star", 177, "Col Petersen", ["RQ", "L2"], HANDLINE,
    "Cairns", (-16.604, 146.189), "B1021",
    {species.CORAL_TROUT: 480, species.RED_EMPEROR: 70},
    {"CT": 1400, "OS": 900},
    ping_age_minutes=(0, 0),
)  # fmt: skip
NORTHERN_LIGHT = Boat(
    "Northern Light", 310, "Ana Vukovic", ["T1"], OTTER_TRAWL,
    "Townsville", (-18.851, 147.012), "B1042",
    {species.TIGER_PRAWN: 820, species.MORETON_BAY_BUG: 95},
    ping_age_minutes=(265,),
)  # fmt: skip
KESTREL = Boat(
    "Kestrel", 152, "Warren Tuckey", ["SM", "L2"], TROLL_LINE,
    "Yeppoon", (-23.204, 151.302), "B1263",
    {species.SPANISH_MACKEREL: 310},
    {"SM": 5200},
    ping_age_minutes=(48,),
)  # fmt: skip
ISLAND_PEARL = Boat(
    "Island Pearl", 425, "Ezra Whitlock", ["R"], DIVING,
    "Cooktown", (-14.902, 145.561), "B1021",
    {species.ROCK_LOBSTER: 290},
    {"R": 6000},
    ping_age_minutes=(0, 0, None),
)  # fmt: skip
SILVER_GULL = Boat(
    "Silver Gull", 509, "Lena Brandt", ["N11", "K5"], MESH_NET,
    "Tin Can Bay", (-25.842, 153.021), "B1310",
    {species.SEA_MULLET: 540, species.GREY_MACKEREL: 60},
    {"GRM": 1800},
    days_to_expiry=18,
)  # fmt: skip
SOUTHERN_CROSS = Boat(
    "Southern Cross II", 613, "Tony Nguyen", ["T1", "M1"], OTTER_TRAWL,
    "Mooloolaba", (-26.551, 153.402), "B1455",
    {species.EASTERN_KING_PRAWN: 1150, species.MORETON_BAY_BUG: 60},
)  # fmt: skip
BURNETT_LADY = Boat(
    "Burnett Lady", 736, "Gail Sorensen", ["T1"], OTTER_TRAWL,
    "Burnett Heads", (-24.598, 152.553), "B1310",
    {species.BANANA_PRAWN: 690},
    days_to_expiry=-2,
)  # fmt: skip
MISS_JOSEPHINE = Boat(
    "Miss Josephine of Hinchinbrook", 848, "Bartholomew Castellano-Reyes", ["C1", "N11"], POTS,
    "Cardwell", (-18.302, 146.098), "B1021",
    {species.MUD_CRAB: 120},
    {"MUD": 2200},
)  # fmt: skip

OTHER_BOATS = [
    SEA_WREN,
    MARLIN_STAR,
    NORTHERN_LIGHT,
    KESTREL,
    ISLAND_PEARL,
    SILVER_GULL,
    SOUTHERN_CROSS,
    BURNETT_LADY,
    MISS_JOSEPHINE,
]
