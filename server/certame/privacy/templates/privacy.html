{% extends "page.html" %}
{% block title %}Política de privacidade{% endblock %}
{% block content %}
<h2>O que guardamos</h2>
<p>Seu nome, e-mail e idioma; os dados, o catálogo e os monitoramentos da sua empresa; o quadro, as tarefas, as notas, os alertas e as conversas com o assistente; as propostas e declarações, com o nome, o CPF e a identidade do representante e a conta bancária da empresa; os documentos do cofre e o registro de quem os baixou; o identificador do aparelho para notificações; e o estado da assinatura. Usamos esses dados apenas para prestar o serviço. O aplicativo não tem publicidade e não usa a sua localização.</p>
<h2>Quem vê</h2>
<p>Os dados de uma empresa só aparecem para os membros dela. As conversas com o assistente só aparecem para você. Os arquivos do cofre são guardados com criptografia, e a senha nunca é guardada de forma legível.</p>
<h2>O que enviamos a terceiros</h2>
<p>O texto das notificações passa pelo serviço do seu celular (Apple ou Google), e os e-mails, pelo nosso provedor de e-mail. O pagamento é feito na loja de aplicativos, e não recebemos os dados do seu cartão.</p>
<p>Se você autorizar o assistente, o serviço de inteligência artificial recebe a sua pergunta, as últimas mensagens, as licitações relacionadas, os itens do catálogo que você anexar e os títulos e as datas dos documentos do cofre. O conteúdo dos arquivos do cofre nunca é enviado. Você pode retirar a autorização no menu do assistente.</p>
<p>Se você criar um endereço de calendário, quem o tiver, inclusive o seu serviço de calendário, recebe os títulos, os órgãos, os responsáveis e as datas da sua agenda. Você pode desativá-lo em Agenda › Meu calendário.</p>
<h2>Seus direitos</h2>
<p>Em Mais › Minha conta, você corrige o seu nome e exporta uma cópia dos seus dados.</p>
<h2 id="account-deletion">Como excluir a conta</h2>
<p>Em Mais › Minha conta, toque em Excluir conta. A exclusão é imediata e inclui as empresas em que você é o único membro. Nas demais, as suas notas e movimentações ficam com a equipe, sem o seu nome. Excluir a conta não cancela a assinatura: cancele-a na loja de aplicativos.</p>
{% endblock %}
