"""Disjoint inputs for tuning the reader and for measuring it."""

from dataclasses import dataclass, replace


@dataclass(frozen=True)
class CameraArtifacts:
    # The fraction of the light that a shadow removes from one side of the page.
    shadow_depth: float
    # The largest radial displacement at the middle of an edge, as a fraction of its radius.
    max_lens_distortion: float
    # The width and height of the motion blur, in pixels.
    motion_blur_size: tuple[int, int]


@dataclass(frozen=True)
class Distortions:
    max_rotation_degrees: float
    # The largest displacement of a page corner, as a fraction of the page size.
    max_corner_shift: float
    noise_deviation: float = 4
    photo_jpeg_quality: int = 72
    # None keeps a poster lossless.
    poster_jpeg_quality: int | None = None
    camera_artifacts: CameraArtifacts | None = None


@dataclass(frozen=True)
class Profile:
    name: str
    first_seed: int
    # Names of @fontsource packages, or of system fonts.
    fonts: tuple[str, ...]
    given_names: tuple[str, ...]
    family_names: tuple[str, ...]
    kitab_titles: tuple[str, ...]
    colors: tuple[str, ...]
    distortions: Distortions


def split_list(text: str) -> tuple[str, ...]:
    return tuple(item.strip() for item in text.split(","))


TUNING = Profile(
    name="tuning",
    first_seed=0,
    fonts=("Liberation Sans", "Liberation Serif", "DejaVu Sans", "archivo", "fraunces"),
    given_names=split_list(
        "Ahmad, Mohd Faiz, Hakim, Zaidi, Faris, Abdul Halim, Syukri, Nazmi, Khairul, Ridhwan,"
        "Muhammad Irfan, Luqman, Azhar, Wan Hilmi, Taufiq, Shahrul"
    ),
    family_names=split_list(
        "Fulan, Daud, Omar, Noh, bin Yusof, Abdullah, Ismail, Che Mat, Zakaria, Jaafar, Salleh,"
        "Kamaruddin, Ghazali, bin Hashim"
    ),
    kitab_titles=split_list(
        "Fiqh Solat, Sirah Nabawiyah, Tafsir Juz Amma, Adab Berkeluarga, Riyadhus Salihin,"
        "Bidayatul Hidayah, Hadis 40 Imam Nawawi, Penawar Bagi Hati, Munyatul Musalli, Asas Tajwid"
    ),
    colors=("#12408a", "#0d5c46", "#6b1f2a", "#1d6fb8"),
    distortions=Distortions(max_rotation_degrees=3, max_corner_shift=0.03),
)

DISTORTED_TUNING = Profile(
    name="distorted-tuning",
    first_seed=10_000,
    fonts=("outfit", "sora", "source-serif-4", "archivo-narrow", "ibm-plex-sans-arabic"),
    given_names=split_list(
        "Badrul, Nik Aiman, Zulkifli, Haziq, Syed Jamal, Mustaqim, Rosli, Amirul, Fakhri, Izzat,"
        "Nor Azman, Qayyum, Sufian, Megat Danial, Helmi, Yahya, Umar Thaqif, Baharin"
    ),
    family_names=split_list(
        "Mokhtar, bin Sulong, Rashid, Abu Bakar, Jusoh, Lazim, Mat Piah, Tajuddin, Wahab, Embong,"
        "Al-Bakri, Nordin, Yaakob, bin Idris, Pilus"
    ),
    kitab_titles=split_list(
        "Minhajul Abidin, Fathul Qarib, Al-Hikam, Bulughul Maram, Sairus Salikin, Tafsir Al-Kahfi,"
        "Aqidatul Awam, Jalan Menuju Syurga, Kifayatul Akhyar, Rumah Tangga Bahagia, Feqah Muamalat"
    ),
    colors=("#27348b", "#00707a", "#53307a", "#2b6a2f", "#0a5aa6"),
    distortions=Distortions(
        max_rotation_degrees=5,
        max_corner_shift=0.04,
        poster_jpeg_quality=88,
        camera_artifacts=CameraArtifacts(
            shadow_depth=0.25, max_lens_distortion=0.008, motion_blur_size=(2, 1)
        ),
    ),
)

CONDENSED_TUNING = Profile(
    name="condensed-tuning",
    first_seed=30_000,
    fonts=(
        "Inter",
        "DejaVu Serif",
        "Liberation Sans Narrow",
        "Liberation Mono",
        "barlow-condensed",
    ),
    given_names=split_list(
        "Aizuddin, Raja Harith, Burhan, Fitri, Ghaffar, Hafifi, Ilyas, Jazlan, Khuzaimi, Mior Adli,"
        "Naqib, Rusydi, Saifullah, Tarmizi, Uwais, Abdul Wafi, Yusri, Mohd Zamri"
    ),
    family_names=split_list(
        "Awang, bin Baharom, Deraman, Che Lah, Hamzah, Ishak, Jalil, Kassim, bin Mansor, Ngah,"
        "Othman, Rafie, Shafiq, Al-Yamani, Md Zin, Sulaiman"
    ),
    kitab_titles=split_list(
        "Hidayatus Salikin, Sabilal Muhtadin, Safinatun Najah, Tafsir Surah Yusuf, Al-Azkar,"
        "Faridatul Faraid, Kisah Para Sahabat, Tanbihul Ghafilin, Mendidik Anak Soleh, Fiqh Wanita"
    ),
    colors=("#173f6b", "#7a3410", "#145a5a", "#4b2a63", "#35601c"),
    distortions=Distortions(
        max_rotation_degrees=6,
        max_corner_shift=0.04,
        noise_deviation=5,
        photo_jpeg_quality=68,
        poster_jpeg_quality=84,
        camera_artifacts=CameraArtifacts(
            shadow_depth=0.3, max_lens_distortion=0.01, motion_blur_size=(1, 2)
        ),
    ),
)

MIXED_TUNING = Profile(
    name="mixed-tuning",
    first_seed=40_000,
    fonts=(
        "DejaVu Sans Condensed",
        "Inter Display",
        "DejaVu Serif Condensed",
        "DejaVu Sans Mono",
        "scheherazade-new",
    ),
    given_names=split_list(
        "Asyraf, Tengku Firdaus, Dzulkarnain, Ehsan, Fauzi, Habibullah, Imran, Juhari, Kamil,"
        "Lutfi, Muaz, Nik Nasrul, Rafiq, Shukor, Abdul Thalib, Wildan, Mohd Yazid, Zubair"
    ),
    family_names=split_list(
        "Arifin, bin Bidin, Che Din, Dahalan, Endut, Ghani, bin Harun, Jamil, Khalid, Latif,"
        "Md Nawi, Musa, Al-Qadri, Razali, Sidek, Yunus"
    ),
    kitab_titles=split_list(
        "Matlaul Badrain, Ihya Ulumuddin, Ayyuhal Walad, Tafsir Jalalain, Al-Muwatta,"
        "Syamail Muhammadiyah, Nasaihul Ibad, Kisah Para Nabi, Bekalan Ke Akhirat, Fiqh Puasa"
    ),
    colors=("#1b4965", "#6a2c20", "#1e5631", "#3d2c6d", "#0f5e7a"),
    distortions=CONDENSED_TUNING.distortions,
)

# These fonts are narrower than those of any other profile.
NARROW_TUNING = replace(
    MIXED_TUNING, name="narrow-tuning", first_seed=50_000, fonts=("Oswald", "Roboto Condensed")
)

NAME_TUNING = Profile(
    name="name-tuning",
    first_seed=60_000,
    fonts=("Carlito", "Lato", "Open Sans", "PT Sans Narrow", "Caladea"),
    given_names=split_list(
        "Anuar, Wan Basyir, Dahlan, Ezry, Farid, Ghazi, Hanif, Iskandar, Jefri, Khairuddin, Latiff,"
        "Mohd Mazlan, Nasir, Qusyairi, Abdul Rauf, Syed Salim, Tajul, Zahid"
    ),
    family_names=split_list(
        "Adnan, bin Bakar, Che Wan, Darus, Elias, Fadzil, bin Hamid, Jantan, Kadir, Mahmud,"
        "Md Said, Nayan, Al-Hadi, Ramli, Saad, Zainal"
    ),
    kitab_titles=split_list(
        "Umdatul Ahkam, Minhajut Talibin, Tafsir Nurul Ihsan, Durrus Samin, Al-Arbain,"
        "Kasyful Ghummah, Wasiat Luqman, Hidayatus Sibyan, Persiapan Hari Tua, Fiqh Zakat"
    ),
    colors=("#21466e", "#70341f", "#175c48", "#4a2b5e", "#125a78"),
    distortions=CONDENSED_TUNING.distortions,
)

# Define a new profile whenever a result on these files guides a change of the reader.
# No change of the reader was guided by these fonts; NAME_TUNING guided only the rules for names.
HELD_OUT = replace(
    NAME_TUNING,
    name="held-out",
    first_seed=70_000,
    given_names=split_list(
        "Adzhar, Che Ku Bakri, Dusuki, Engku Fadhil, Fathi, Hasbullah, Idham, Jamaluddin, Kamal,"
        "Lokman, Mohd Muhaimin, Nik Nazri, Raihan, Abdul Samad, Syed Thahir, Wafiy, Yusuf, Zaharin"
    ),
    family_names=split_list(
        "Ariffin, bin Basri, Che Soh, Dollah, Fauzan, bin Ghafar, Husin, Ibrahim, Kamis, Mat Nor,"
        "Md Isa, Nawawi, Al-Idrus, Rahim, Wan Teh, Yaacob"
    ),
    kitab_titles=split_list(
        "Bughyatut Tullab, Fathul Muin, Tafsir Ibnu Kathir, Idaman Penuntut, Al-Azim,"
        "Lubabul Hadis, Mukasyafatul Qulub, Pelita Hati, Mengenal Diri Sendiri, Fiqh Jenazah"
    ),
)

PROFILES = {
    profile.name: profile
    for profile in (
        TUNING,
        DISTORTED_TUNING,
        CONDENSED_TUNING,
        MIXED_TUNING,
        NARROW_TUNING,
        NAME_TUNING,
        HELD_OUT,
    )
}
