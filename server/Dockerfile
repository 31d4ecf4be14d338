FROM python:3.11-slim AS build
RUN pip install --no-cache-dir 'poetry>=2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --no-interaction --compile
COPY src src
RUN poetry install --only-root --no-interaction

FROM python:3.11-slim
RUN useradd --system --create-home ninepocket
WORKDIR /app
COPY --from=build /app /app
COPY migrations migrations
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 API_HOST=0.0.0.0
USER ninepocket
EXPOSE 8000
CMD ["python", "-m", "ninepocket.production"]
