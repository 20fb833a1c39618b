import re
from datetime import timedelta

import pytest
from django.core import mail
from rest_framework.test import APIClient

from chalkline.accounts.models import LoginCode, User
from chalkline.accounts.tests.builders import build_bearer_client
from chalkline.core.rate_limits import get_client_network
from chalkline.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "lifter@example.com"


def request_code(email=EMAIL, **request_meta):
    return APIClient().post("/api/v1/auth/code", {"email": email}, **request_meta)


def receive_code(email=EMAIL):
    request_code(email)
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL):
    return APIClient().post("/api/v1/auth/verify", {"email": email, "code": code})


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_signs_in_a_new_account():
    tokens = verify_code(receive_code()).json()

    response = build_bearer_client(tokens["accessToken"]).get("/api/v1/usage")

    assert response.json()["userId"] == str(User.objects.get(email=EMAIL).id)


def test_letter_case_and_spaces_do_not_create_a_second_account(user):
    code = receive_code(" User@Example.com ")

    response = verify_code(f"{code[:3]} {code[3:]}", "USER@example.com")

    assert response.status_code == 200
    assert User.objects.get() == user


def test_code_request_does_not_reveal_whether_an_account_exists(user):
    known, unknown = request_code(user.email), request_code("nobody@example.com")

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )


def test_code_is_stored_hashed():
    code = receive_code()

    assert code not in LoginCode.objects.values_list().get()


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_works_only_for_its_address():
    code = receive_code()

    assert verify_code(code, "other@example.com").status_code == 400


def test_new_code_replaces_the_previous_one(monkeypatch):
    random_values = iter([111_111, 222_222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(random_values))
    previous_code = receive_code()
    receive_code()

    assert verify_code(previous_code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(time_machine, age_minutes, expected_status):
    code = receive_code()

    time_machine.move_to(timedelta(minutes=age_minutes))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = receive_code()

    for _ in range(failure_count):
        verify_code(get_incorrect_code(code))

    assert verify_code(code).status_code == expected_status


def test_concurrent_guesses_get_five_attempts_in_total(transactional_db):
    guess = get_incorrect_code(receive_code())

    error_codes = run_concurrently(lambda _: verify_code(guess).json()["code"], 8)

    assert error_codes.count("invalid_code") == 5


def test_concurrent_requests_send_five_codes_to_an_address(transactional_db):
    statuses = run_concurrently(lambda _: request_code().status_code, 8)

    assert sorted(statuses) == [204] * 5 + [429] * 3


def test_address_limit_ends_after_an_hour(time_machine):
    for _ in range(5):
        request_code()

    time_machine.move_to(timedelta(hours=1))

    assert request_code().status_code == 204


def test_ip_limit_spans_addresses_and_ignores_a_forwarding_header(settings):
    settings.LOGIN_CODES_PER_IP_PER_HOUR = 1
    request_code("first@example.com")

    response = request_code("second@example.com", HTTP_X_FORWARDED_FOR="192.0.2.7")

    assert response.status_code == 429


def test_ip_limit_does_not_affect_another_client(settings):
    settings.LOGIN_CODES_PER_IP_PER_HOUR = 1
    request_code("first@example.com")

    assert request_code("second@example.com", REMOTE_ADDR="192.0.2.7").status_code == 204


@pytest.mark.parametrize(
    ("ip_address", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8::1:2:3:4", "2001:db8::/64"),
    ],
)
def test_client_network(ip_address, expected):
    assert get_client_network(ip_address) == expected


def test_code_cannot_be_redeemed_before_it_is_sent(monkeypatch):
    statuses = []

    def verify_while_sending(subject, *args):
        statuses.append(verify_code(subject[:6]).status_code)

    monkeypatch.setattr("chalkline.accounts.login_codes.send_mail", verify_while_sending)

    request_code()

    assert statuses == [400]


def test_mail_outage_is_reported_and_keeps_the_previous_code(settings, unused_tcp_port):
    code = receive_code()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_PORT = unused_tcp_port

    assert request_code().json()["code"] == "mail_unavailable"
    assert verify_code(code).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "lifter", "a\x00@example.com", "a@example.com\nBcc: b", None]
)
def test_invalid_address_gets_a_field_error(email):
    assert list(request_code(email).json()["fields"]) == ["email"]


def test_deactivated_account_cannot_sign_in():
    User.objects.create_user(EMAIL, is_active=False)

    assert verify_code(receive_code()).json()["code"] == "account_closed"
