NEW_PASSWORD = "a brand new password"


def request_reset(client, email, **options):
    return client.post("/v1/auth/password-reset", json={"email": email}, **options)


def confirm_reset(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/v1/auth/password-reset/confirm", json=body)
