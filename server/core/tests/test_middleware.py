def test_authenticated_response_is_never_stored_by_a_cache(client):
    assert "no-store" in client.get("/me")["Cache-Control"]
