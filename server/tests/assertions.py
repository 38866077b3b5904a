def assert_error(response, expected_status, expected_code):
    actual = (response.status_code, response.json.get("code"))
    assert actual == (expected_status, expected_code), response.json
