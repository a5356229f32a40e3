"""The API's calls, as a device makes them."""

import re
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.factories import build_answer, build_session_body

EMAIL = "name@example.com"
PASSWORD = "original password"
NEW_PASSWORD = "replacement password"
PREFERENCES = {"examDate": "2027-03-01", "dailyGoal": 25}


def register_user(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def request_password_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def request_reset_code(client, mailer):
    request_password_reset(client)
    return re.search(r"\d{6}", mailer.messages[-1].body)[0]


def confirm_password_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


class UserClient:
    """A newly registered user's signed-in device."""

    def __init__(self, client, email=EMAIL):
        self.client = client
        tokens = register_user(client, email).raise_for_status().json()
        self.user_id = tokens["userId"]
        self.access_token = tokens["accessToken"]
        self.refresh_token = tokens["refreshToken"]

    def send_request(self, method, path, **options):
        headers = {
            "Authorization": f"Bearer {self.access_token}",
            "Content-Type": "application/json",
        }
        return self.client.request(method, path, headers=headers, **options)

    def get_json(self, path):
        return self.send_request("GET", path).raise_for_status().json()

    def get_progress(self, after_revision=0):
        return self.get_json(f"/me/progress?afterRevision={after_revision}")

    def get_revision(self):
        return self.get_progress()["revision"]

    def get_only_session(self):
        [test_session] = self.get_progress()["sessions"]
        return test_session

    def get_stats(self):
        return self.get_json("/me/stats")

    def count_answers(self):
        return sum(stat["answered"] for stat in self.get_stats()["subjectStats"])

    def put_session(self, session_id, question_ids, **overrides):
        body = build_session_body(question_ids, **overrides)
        return self.send_request("PUT", f"/sessions/{session_id}", json=body)

    def create_session(self, question_ids, **overrides):
        session_id = str(uuid4())
        self.put_session(session_id, question_ids, **overrides).raise_for_status()
        return session_id

    def post_answers(self, *answers):
        """Upload `answers` and return their outcomes."""
        response = self.send_request("POST", "/answers", json={"answers": answers})
        return [result["outcome"] for result in response.raise_for_status().json()["results"]]

    def take_test(self, question_ids, **answer_overrides):
        """Create a session, answer all of its questions and return its id."""
        session_id = self.create_session(question_ids)
        self.post_answers(
            *(
                build_answer(session_id, question_id, **answer_overrides)
                for question_id in question_ids
            )
        )
        return session_id

    def put_favourite(self, question_id, favourite=True):
        return self.send_request("PUT", f"/favourites/{question_id}", json={"favourite": favourite})

    def put_preferences(self, **overrides):
        return self.send_request("PUT", "/me/preferences", json=PREFERENCES | overrides)

    def put_report(self, question_id, **overrides):
        body = {"reason": "typo", **overrides}
        return self.send_request("PUT", f"/reports/{question_id}", json=body)

    def reset_history(self, session_ids=(), favourite_question_ids=(), keep_favourites=True):
        body = {"sessionIds": session_ids, "favouriteQuestionIds": favourite_question_ids}
        return self.send_request(
            "DELETE", "/me/history", params={"keepFavourites": keep_favourites}, json=body
        )

    def delete_account(self):
        return self.send_request("DELETE", "/me")
