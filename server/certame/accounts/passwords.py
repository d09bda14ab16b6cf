from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's recommended Argon2id parameters.
PASSWORD_HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return PASSWORD_HASHER.hash(password)


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a verification, so that timing does not reveal an unknown address.
        hash_password(password)
        return False
    try:
        return PASSWORD_HASHER.verify(password_hash, password)
    except VerifyMismatchError:
        return False
