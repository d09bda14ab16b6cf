from certame.summaries.jobs import create_jobs

DELIVERY_CLAUSE = "O prazo de entrega é de 10 (dez) dias."


def build_attachment(services, content, title="Edital"):
    url = f"{services.settings.pncp_base_url}/files/{title}"
    services.attachment_downloader.files[url] = content
    return {"id": title, "title": title, "type": None, "url": url, "published_at": None}


def run_jobs(services):
    for job in create_jobs(services):
        job.run()
