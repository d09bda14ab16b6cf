import re


def get_last_link(services):
    return re.search(r"http\S+", services.mailer.sent_emails[-1].text)[0]


def get_last_token(services):
    return get_last_link(services).rpartition("token=")[2]
