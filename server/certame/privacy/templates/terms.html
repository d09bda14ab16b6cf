{% extends "page.html" %}
{% block title %}Termos de uso{% endblock %}
{% block content %}
<h2>O serviço</h2>
<p>O Certame reúne licitações publicadas em portais de compras e ajuda a sua empresa a acompanhar prazos e documentos. Ele não tem vínculo com nenhum órgão público e não envia propostas por você.</p>
<h2>O edital prevalece</h2>
<p>Os portais podem atrasar ou omitir informações. A pontuação, a atividade (CNAE) de cada licitação, o prazo estimado de impugnação, o resumo do edital e as respostas do assistente são automáticos e podem estar errados. Confira o edital antes de decidir.</p>
<h2>Sua conta</h2>
<p>Você responde pela sua senha, pelas pessoas que convida e pelos arquivos que envia. O conteúdo que a sua empresa cria continua sendo dela.</p>
<h2>Assinatura</h2>
<p>A assinatura é cobrada pela loja de aplicativos, pelo preço e período mostrados antes da compra, e é renovada automaticamente até você cancelá-la na loja. Um teste gratuito vira assinatura paga se não for cancelado antes do fim. Os reembolsos seguem as regras da loja.</p>
<p>Quando a assinatura termina, nada é apagado: os documentos continuam disponíveis, e só o monitoramento mais antigo continua ativo.</p>
{% endblock %}
