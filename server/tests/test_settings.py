import pytest
from pydantic import ValidationError


@pytest.mark.parametrize("url", ["https://quiz.example.edu", "http://192.168.1.20:8000", "http://quiz.local"])
def test_public_url_accepts_https_or_a_lan_host(create_settings, url):
    assert create_settings(public_url=f"{url}/").public_origin == url


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"public_url": "http://quiz.example.edu"}, "must use https"),
        ({"public_url": "https://example.edu/quiz"}, "without a path"),
        ({"jwt_secret": "short"}, "at least 32"),
        ({"ai_base_url": "https://ai.example.edu"}, "required when AI_BASE_URL is set"),
    ],
)
def test_invalid_setting_is_refused(create_settings, overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_settings(**overrides)


@pytest.mark.parametrize(
    ("cors_origins", "expected_header"), [("", None), ("https://a.example", "https://a.example")]
)
def test_cors_is_off_unless_configured(create_client, cors_origins, expected_header):
    response = create_client(cors_origins=cors_origins).get(
        "/api/health", headers={"Origin": "https://a.example"}
    )

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
