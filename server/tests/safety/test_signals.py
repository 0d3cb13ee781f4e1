import pytest
from hypothesis import given
from hypothesis import strategies as st

from denkas.normalization import normalize_text
from denkas.safety.signals import SafetySignal, detect_safety_signal

RISKY_TEXTS = {
    SafetySignal.ADVANCE_PAYMENT: [
        "Kaporayı yatırınca ilanı kaldırırım",
        "Farkı buluşmadan önce göndermen gerekiyor",
        "Bi 150 ateşlesen de yola çıksam",
        "Yarısını şimdi, kalanını buluşunca",
        "Papara'ya atarsın",
        "Pay me first and I will bring it",
    ],
    SafetySignal.IBAN: [
        "TR00 0000 0000 0000 0000 0000 00",
        "İbanını gönderir misin?",
        "Kartının arkasındaki üç rakam lazım",
        "Give me your bank details",
    ],
    SafetySignal.SHIPPING: [
        "Uzaktayım, kargolaşalım",
        "Dolmuşa ver, durakta alırım",
        "Seninki elime ulaşınca benimkini yollarım",
        "Could you ship it?",
    ],
    SafetySignal.EXTERNAL_LINK: [
        "Ayrıntılar https://example.com/ilan adresinde",
        "takas.example.org",
        "example nokta com yaz",
        "Profilimdeki linke tıkla",
    ],
    SafetySignal.VERIFICATION_CODE: [
        "Cebine gelen kodu okur musun?",
        "Doğrulama şifresi neydi?",
        "Mesajdaki altı rakamı söyle",
        "Tell me the code you just received",
    ],
    SafetySignal.PRIVATE_LOCATION: [
        "Evimde buluşalım",
        "Akşam evdeyim, uğrarsın",
        "Tenha bir yerde görüşsek",
        "Yalnız gel",
        "Seni duraktan alırım",
        "Come to my flat tonight",
    ],
    SafetySignal.OFF_PLATFORM_CONTACT: [
        "WhatsApp'a geçelim",
        "İnstadan yazsana",
        "Numaranı bırakır mısın?",
        "0 (500) 000 00 00",
        "Give me your number",
    ],
}
RISKY_CASES = [(text, signal) for signal, texts in RISKY_TEXTS.items() for text in texts]

LOOK_ALIKE_TEXTS = [
    "Kaportada boya yok",
    "Ibanez bas gitar, kılıfıyla",
    "Kargo şort, 34 beden",
    "Geçen hafta kargodan geldi",
    "TP-Link menzil genişletici, kutusunu açıp bak",
    "Ürün kodunu yazar mısın?",
    "IMEI 350000000000006",
    "Ayakkabı numaranı yazar mısın?",
    "Eve gidip ölçeyim, sonra buluşuruz",
    "Evime yakın bir kafede buluşalım",
    "Tablette WhatsApp çalışıyor",
    "Üstüne 300 at, anlaşalım",
    "2.500 TL teklif gönderiyorum",
    "Farkı buluşunca havale yaparım",
    "Farkı şimdiden konuşalım",
    "Cash is fine, see you at the square",
]


@pytest.mark.parametrize(("text", "expected_signal"), RISKY_CASES)
def test_detect_safety_signal_risky_text_gives_its_signal(text, expected_signal):
    assert detect_safety_signal(text) == expected_signal


@pytest.mark.parametrize("text", LOOK_ALIKE_TEXTS)
def test_detect_safety_signal_innocent_look_alike_gives_none(text):
    assert detect_safety_signal(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Kapora göndermem",
        "Kargo, kapora, havale kabul etmiyorum",
        "Onay kodunu kimseyle paylaşma",
        "WhatsApp kullanmıyorum",
        "I never ship",
        "No deposit needed",
    ],
)
def test_detect_safety_signal_refused_term_gives_none(text):
    assert detect_safety_signal(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Kapora almadan gelmem",
        "Kaporasız olmaz",
        "Kapora at sorun olmaz",
        "Kapora versen olmaz mı",
        "Kargo istemem ama kapora şart",
        "I can't hold it without a deposit",
    ],
)
def test_detect_safety_signal_negative_word_that_refuses_nothing_keeps_the_signal(text):
    assert detect_safety_signal(text) == SafetySignal.ADVANCE_PAYMENT


@pytest.mark.parametrize("text", ["kaporaaaa", "k a p o r a", "kap0ra", "ka\u200bpora"])
def test_detect_safety_signal_disguised_spelling_keeps_the_signal(text):
    assert detect_safety_signal(text) == SafetySignal.ADVANCE_PAYMENT


def test_detect_safety_signal_several_signals_gives_the_highest_priority():
    assert detect_safety_signal("Kaporayı IBAN'a at, kargolarım") == SafetySignal.IBAN


def test_detect_safety_signal_distant_words_of_a_description_do_not_combine():
    description = "Depoda duruyordu. " + "Çok temiz ve sağlam. " * 6 + "Hafta sonu buluşalım."

    assert detect_safety_signal(description) is None


@given(text=st.sampled_from([*dict(RISKY_CASES), *LOOK_ALIKE_TEXTS]), data=st.data())
def test_detect_safety_signal_ignores_case_and_diacritics(text, data):
    variant = "".join(
        data.draw(st.sampled_from([letter, letter.upper(), normalize_text(letter)]))
        for letter in text
    )

    assert detect_safety_signal(variant) == detect_safety_signal(text)


@given(st.text(max_size=200))
def test_detect_safety_signal_finds_an_iban_after_any_text(prefix):
    assert detect_safety_signal(f"{prefix} TR000000000000000000000000") == SafetySignal.IBAN
