"""`python -m dev.print_openapi`: print the OpenAPI document. It connects to no service."""

import json
import os


def main() -> None:
    os.environ.update(
        DATABASE_URL="postgresql://127.0.0.1/unused",
        REDIS_URL="redis://127.0.0.1",
        PUBLIC_BASE_URL="http://127.0.0.1",
    )
    # The entry point reads its settings on import.
    from dev.main import app

    print(json.dumps(app.openapi(), indent=2))


if __name__ == "__main__":
    main()
