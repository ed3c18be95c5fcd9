import json
from html.parser import HTMLParser

import pytest

HOSTILE_TEXT = "</script><b>\"A&B\" 'c' / 🌿 اختبار 测验 <!--"


class ParsedPage(HTMLParser):
    def __init__(self, response):
        super().__init__()
        self.elements = []
        self.feed(response.text)

    def handle_starttag(self, tag, attributes):
        self.elements.append({"tag": tag, **dict(attributes)})

    def handle_data(self, data):
        if self.elements:
            self.elements[-1].setdefault("text", data)

    def find_element(self, **attributes):
        return next(element for element in self.elements if element.items() >= attributes.items())


def fetch_quiz_page(client, quiz):
    return ParsedPage(client.get(f"/q/{quiz['shareCode']}"))


def test_link_preview_describes_the_quiz(client, author):
    quiz = author.publish_quiz(description="Light and\nleaves.", timeLimitMin=15)

    page = fetch_quiz_page(client, quiz)

    assert [
        page.find_element(property=f"og:{name}")["content"]
        for name in ("title", "description", "url", "image")
    ] == [
        "Plants",
        "1 question · 15 min · Light and leaves.",
        quiz["shareUrl"],
        "https://quiz.example.edu/static/link-preview.png",
    ]


def test_markup_in_a_title_stays_text_in_tags(client, author):
    page = fetch_quiz_page(client, author.publish_quiz(title=HOSTILE_TEXT))

    assert page.find_element(property="og:title")["content"] == HOSTILE_TEXT
    assert page.find_element(tag="title")["text"] == f"{HOSTILE_TEXT} · Quizfern"


def test_markup_in_a_description_stays_text_in_embedded_json(client, author):
    page = fetch_quiz_page(client, author.publish_quiz(description=HOSTILE_TEXT))

    assert json.loads(page.find_element(id="page-data")["text"])["intro"]["description"] == HOSTILE_TEXT


def test_page_reveals_no_question(client, quiz):
    assert "Which is right?" not in client.get(f"/q/{quiz['shareCode']}").text


def test_fetching_the_page_starts_no_attempt(client, author, quiz):
    fetch_quiz_page(client, quiz)

    assert author.get_json(f"/quizzes/{quiz['id']}")["attemptCount"] == 0


def test_page_preloads_the_imports_of_its_entry(client, quiz):
    page = fetch_quiz_page(client, quiz)

    assert page.find_element(rel="modulepreload")["href"] == "/assets/shared-1.js"
    assert page.find_element(rel="stylesheet")["href"] == "/assets/shared-1.css"


@pytest.mark.parametrize("method", ["GET", "HEAD"])
@pytest.mark.parametrize("path", ["/", "/q/{}", "/q/{}/", "/q/{}?utm_source=chat", "/present/{}/"])
def test_page_answers_without_a_redirect(client, quiz, method, path):
    assert client.request(method, path.format(quiz["shareCode"]), follow_redirects=False).status_code == 200


def test_unknown_code_is_a_404_page(client):
    response = client.get("/q/K7M2XQ9D")

    assert response.status_code == 404
    assert ParsedPage(response).find_element(property="og:title")["content"] == "Quiz not found."


@pytest.mark.parametrize(("accepted_encodings", "expected_encoding"), [("gzip", "gzip"), ("gzip, br", "br")])
def test_hashed_asset_is_compressed_and_immutable(client, accepted_encodings, expected_encoding):
    headers = client.get("/assets/quiz-1.js", headers={"Accept-Encoding": accepted_encodings}).headers

    assert (headers["Content-Encoding"], headers["Cache-Control"]) == (
        expected_encoding,
        "public, max-age=31536000, immutable",
    )


def test_page_allows_only_its_own_scripts(client):
    assert (
        client.get("/")
        .headers["Content-Security-Policy"]
        .startswith("default-src 'none'; script-src 'self';")
    )


def test_apple_association_comes_from_settings(create_client):
    client = create_client(apple_team_id="TEAM", ios_bundle_id="edu.example.quizfern")

    details = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == [{"appIDs": ["TEAM.edu.example.quizfern"], "components": [{"/": "/q/*"}]}]


def test_android_asset_links_come_from_settings(create_client):
    client = create_client(
        android_package="edu.example.quizfern", android_certificate_fingerprints="AA:BB, CC:DD"
    )

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "edu.example.quizfern",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }
