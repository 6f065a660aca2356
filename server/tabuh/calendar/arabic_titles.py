"""Arabic titles of Malaysia's public holidays, which the holidays package lacks.

The translations are model-written. Each key is the package's en_US text.
"""

TITLES = {
    "Additional holiday": "عطلة إضافية",
    "Anniversary of the Installation of the Sultan of Terengganu": "ذكرى تنصيب سلطان ترنغانو",
    "Beginning of Ramadan": "أول رمضان",
    "Birthday of HM Yang di-Pertuan Agong": "عيد ميلاد جلالة ملك ماليزيا",
    "Birthday of The Sultan of Kedah": "عيد ميلاد سلطان قدح",
    "Birthday of The Sultan of Selangor": "عيد ميلاد سلطان سلانغور",
    "Birthday of the Governor of Malacca": "عيد ميلاد حاكم ملقا",
    "Birthday of the Governor of Penang": "عيد ميلاد حاكم بينانغ",
    "Birthday of the Governor of Sabah": "عيد ميلاد حاكم ولاية صباح",
    "Birthday of the Governor of Sarawak": "عيد ميلاد حاكم سراوق",
    "Birthday of the Raja of Perlis": "عيد ميلاد راجا برليس",
    "Birthday of the Sultan of Johor": "عيد ميلاد سلطان جوهور",
    "Birthday of the Sultan of Kelantan": "عيد ميلاد سلطان كلنتن",
    "Birthday of the Sultan of Negeri Sembilan": "عيد ميلاد حاكم نجري سمبيلان",
    "Birthday of the Sultan of Pahang": "عيد ميلاد سلطان باهانغ",
    "Birthday of the Sultan of Perak": "عيد ميلاد سلطان بيراق",
    "Birthday of the Sultan of Terengganu": "عيد ميلاد سلطان ترنغانو",
    "Chinese New Year": "رأس السنة الصينية",
    "Christmas Day": "عيد الميلاد",
    "Christmas Eve": "عشية عيد الميلاد",
    "Day of Arafah": "يوم عرفة",
    "Dayak Festival Day": "عيد غاواي داياك",
    "Declaration of Independence Day": "ذكرى إعلان موعد الاستقلال",
    "Diwali": "عيد ديوالي",
    "Eid al-Adha": "عيد الأضحى",
    "Eid al-Fitr": "عيد الفطر",
    "Federal Territory Day": "يوم الأقاليم الاتحادية",
    "George Town Heritage Day": "يوم تراث جورج تاون",
    "Good Friday": "الجمعة العظيمة",
    "Islamic New Year": "رأس السنة الهجرية",
    "Isra' and Mi'raj": "الإسراء والمعراج",
    "Labor Day": "عيد العمال",
    "Malaysia Cup Holiday": "عطلة كأس ماليزيا",
    "Malaysia Day": "يوم ماليزيا",
    "National Day": "اليوم الوطني",
    "New Year's Day": "رأس السنة الميلادية",
    "Nuzul Al-Quran Day": "ذكرى نزول القرآن",
    "Pesta Kaamatan": "عيد الحصاد كاماتان",
    "Prophet Muhammad's Birthday": "المولد النبوي الشريف",
    "Sarawak Independence Day": "يوم استقلال سراوق",
    "Silver Jubilee of the Sultan of Selangor": "اليوبيل الفضي لسلطان سلانغور",
    "Thaipusam": "عيد تايبوسام",
    "The Sultan of Johor Hol": "ذكرى وفاة سلطان جوهور",
    "The Sultan of Pahang Hol": "ذكرى وفاة سلطان باهانغ",
    "Vesak Day": "عيد فيساك",
}

# The texts in brackets after a title, as in "Eid al-Fitr (Second Day) (observed, estimated)".
QUALIFIERS = {
    "Second Day": "اليوم الثاني",
    "Third Day": "اليوم الثالث",
    "additional holiday": "عطلة إضافية",
    "estimated": "موعد تقديري",
    "observed": "عطلة بديلة",
    "observed, estimated": "عطلة بديلة، موعد تقديري",
}


def translate_to_arabic(english_title: str) -> str:
    """Return english_title unchanged if any part of it has no translation."""
    title, *qualifiers = (part.removesuffix(")") for part in english_title.split(" ("))
    if title not in TITLES or any(qualifier not in QUALIFIERS for qualifier in qualifiers):
        return english_title
    if not qualifiers:
        return TITLES[title]
    return f"{TITLES[title]} ({'، '.join(QUALIFIERS[qualifier] for qualifier in qualifiers)})"
