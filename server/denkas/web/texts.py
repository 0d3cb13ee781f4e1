"""The short texts of the web pages. The legal texts are templates, one per language."""

from denkas.users.models import Language

_TURKISH_AND_ENGLISH = {
    "other_language": ("English", "Türkçe"),
    "terms": ("Kullanım koşulları", "Terms of use"),
    "privacy": ("Aydınlatma metni", "Privacy notice"),
    "deletion": ("Hesabını sil", "Delete your account"),
    "deletion_introduction": (
        "Hesabını uygulamada Profil sekmesinden ya da bu sayfadan silebilirsin. Hesabın sana ait"
        " olduğunu doğrulamak için bir kod göndereceğiz.",
        "You can delete your account from Profile in the app, or on this page. We’ll send a code"
        " to check that the account is yours.",
    ),
    "erased_title": ("Neler silinir?", "What is erased"),
    "erased": (
        "Adın, telefon numaran ya da e-posta adresin, fotoğrafların, cihazların, kaydettiklerin ve"
        " değerlendirme yorumların hemen silinir. İlanların kaldırılır, açık takasların iptal"
        " edilir.",
        "Your name, phone number or e-mail address, photos, devices, saved data and rating"
        " comments are erased at once. Your items are withdrawn and your open trades cancelled.",
    ),
    "kept_title": ("Neler kalır?", "What stays"),
    "kept": (
        "Gönderdiğin mesajlar ve takas kayıtları karşı tarafın sohbetinde “Silinmiş kullanıcı”"
        " adıyla kalır. Şikâyet kayıtları da saklanır. Hesabın askıdaysa ya da hakkında açık bir"
        " şikâyet varsa, bu süre boyunca numaranın ya da adresinin okunamayan bir izi tutulur.",
        "Messages you sent and the record of each trade stay in the other person’s chat, under"
        " “Deleted user”. Complaint records stay too. While you are suspended or a complaint about"
        " you is open, we keep an unreadable fingerprint of your number or address.",
    ),
    "email_label": ("E-posta adresin", "Your e-mail address"),
    "identifier_label": (
        "Cep telefonu numaran ya da e-posta adresin",
        "Your mobile number or e-mail address",
    ),
    "send_code": ("Kod gönder", "Send code"),
    "code_sent": (
        "10 dakika geçerli, 6 haneli kodunu şuraya gönderdik:",
        "Your 6-digit code works for 10 minutes. We sent it to:",
    ),
    "code_label": ("Kod", "Code"),
    "irreversible": ("Bu işlem geri alınamaz.", "This can’t be undone."),
    "confirm": ("Hesabımı kalıcı olarak sil", "Delete my account for good"),
    "resend": ("Yeni kod gönder", "Send a new code"),
    "deleted_title": ("Hesabın silindi", "Your account is deleted"),
    "deleted": (
        "Tüm cihazlarda oturumun kapatıldı. İstediğin zaman yeni bir hesap açabilirsin.",
        "You are signed out on every device. You can start a new account whenever you like.",
    ),
    "no_account_title": ("Hesap bulunamadı", "No account found"),
    "no_account": (
        "Bu numara ya da adresle açılmış bir Denkas hesabı yok. Başka biriyle kaydolduysan onu"
        " dene.",
        "No Denkas account uses this number or address. If you signed up with another, try that.",
    ),
    "try_another": ("Başka bir numara ya da adres dene", "Try another number or address"),
    "retry_after": ("{minutes} dakika sonra tekrar dene.", "Try again in {minutes} min."),
    "error_email_invalid": ("Geçerli bir e-posta adresi gir.", "Enter a valid e-mail address."),
    "error_phone_invalid": (
        "5 ile başlayan 10 haneli bir numara ya da e-posta adresi gir.",
        "Enter a 10-digit number that starts with 5, or an e-mail address.",
    ),
    "error_phone_not_mobile": (
        "Bu bir cep telefonu numarası değil. 5 ile başlayan bir numara gir.",
        "That isn’t a mobile number. Enter one that starts with 5.",
    ),
    "error_rate_limited": ("Çok fazla kod istedin.", "You’ve asked for too many codes."),
    "error_identifier_locked": ("Çok fazla yanlış kod girildi.", "Too many wrong codes."),
    "error_code_delivery_failed": (
        "Kodu gönderemedik. Lütfen tekrar dene.",
        "We couldn’t send the code. Please try again.",
    ),
    "error_code_invalid": (
        "Kod yanlış. Kontrol edip tekrar dene.",
        "That code is wrong. Check it and try again.",
    ),
    "error_code_expired": (
        "Kodun süresi doldu. Yeni bir kod iste.",
        "That code has expired. Ask for a new one.",
    ),
}

TEXTS = {
    Language.TR: {key: turkish for key, (turkish, _) in _TURKISH_AND_ENGLISH.items()},
    Language.EN: {key: english for key, (_, english) in _TURKISH_AND_ENGLISH.items()},
}
