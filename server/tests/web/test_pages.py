import re

import pytest

from tests.support.codes import EMAIL, derive_wrong_code
from tests.support.users import ApiUser, request_code


def submit_identifier(server, identifier):
    return server.http.post("/delete-account?language=en", data={"identifier": identifier})


def submit_code(server, identifier, code):
    form = {"identifier": identifier, "code": code}
    return server.http.post("/delete-account/confirmation?language=en", data=form)


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("/terms", "Kullanım koşulları"),
        ("/terms?language=en", "Terms of use"),
        ("/privacy?language=de", "Aydınlatma metni"),
        ("/privacy?language=en", "Privacy notice"),
        ("/delete-account?language=tr", "Hesabını sil"),
        ("/delete-account?language=en", "Delete your account"),
    ],
)
def test_page_is_public_in_requested_language(server, url, expected_title):
    html = server.http.get(url).text

    assert f"<h1>{expected_title}</h1>" in html
    assert "mailto:destek@example.com" in html


def test_page_without_language_parameter_follows_browser(server):
    response = server.http.get("/terms", headers={"Accept-Language": "en-GB,en;q=0.9,tr;q=0.8"})

    assert '<html lang="en">' in response.text


def test_page_fonts_are_served_by_same_origin(server):
    font_paths = re.findall(r'url\("(/[^"]+)"\)', server.http.get("/terms").text)

    file_signatures = [server.http.get(path).content[:4] for path in font_paths]

    assert file_signatures == [b"wOF2"] * 3


@pytest.mark.parametrize("identifier", [EMAIL, "0501 234 56 78"])
def test_deletion_page_correct_code_deletes_account(server, identifier):
    user = ApiUser(server, identifier)
    submit_identifier(server, identifier)
    [code] = server.inbox.code_by_identifier.values()

    response = submit_code(server, identifier, f"{code[:3]} {code[3:]}")

    assert "Your account is deleted" in response.text
    assert user.get("/me").status_code == 401


def test_deletion_page_wrong_code_keeps_account(server, ada):
    code = request_code(server, ada.identifier)

    response = submit_code(server, ada.identifier, derive_wrong_code(code))

    assert "That code is wrong" in response.text
    assert ada.get("/me").status_code == 200


def test_deletion_page_without_requested_code_keeps_account(server, ada):
    assert "That code has expired" in submit_code(server, ada.identifier, "").text
    assert ada.get("/me").status_code == 200


def test_deletion_page_fifth_wrong_code_locks_identifier(server, ada):
    wrong_code = derive_wrong_code(request_code(server, ada.identifier))

    responses = [submit_code(server, ada.identifier, wrong_code) for _ in range(5)]

    assert "Too many wrong codes. Try again in 15 min." in responses[-1].text


def test_deletion_page_known_and_unknown_identifiers_get_same_form(server, ada):
    known_html = submit_identifier(server, ada.identifier).text

    assert known_html.replace(ada.identifier, EMAIL) == submit_identifier(server, EMAIL).text


def test_deletion_page_verified_unknown_identifier_creates_no_account(server):
    response = submit_code(server, EMAIL, request_code(server, EMAIL))

    assert "No account found" in response.text
    assert server.execute_sql("SELECT * FROM users") == []


def test_deletion_page_repeated_request_shows_code_form(server):
    first_html = submit_identifier(server, EMAIL).text

    assert submit_identifier(server, EMAIL).text == first_html


def test_deletion_page_markup_in_identifier_stays_text(server):
    response = submit_identifier(server, '"><b>{{name}}</b>\x00')

    assert response.status_code == 422
    assert "&#34;&gt;&lt;b&gt;{{name}}&lt;/b&gt;" in response.text


def test_deletion_page_without_sms_sender_asks_for_email(server):
    server.replace_runtime(sms_sender=None)

    assert "Enter a valid e-mail address." in submit_identifier(server, "05012345678").text
