"""Disjoint inputs for tuning the reader and for measuring it."""

from dataclasses import dataclass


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
    max_rotation_degrees: float
    # The largest displacement of a page corner, as a fraction of the page size.
    max_corner_shift: float
    # Adds lens distortion, a shadow and motion blur to photos, and JPEG artifacts to posters.
    has_extra_distortions: bool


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
    max_rotation_degrees=3,
    max_corner_shift=0.03,
    has_extra_distortions=False,
)

HELD_OUT = Profile(
    name="held-out",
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
    max_rotation_degrees=5,
    max_corner_shift=0.04,
    has_extra_distortions=True,
)

PROFILES = {profile.name: profile for profile in (TUNING, HELD_OUT)}
