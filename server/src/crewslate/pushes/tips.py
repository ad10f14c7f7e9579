"""The bundled tips: one for each day of the month."""

from datetime import date

from crewslate.pushes.schemas import Tip

_TIP_TEXTS = [
    "New month: check last month's finished jobs for any that you haven't invoiced yet.",
    "Send the invoice before you leave the site. The payment term only starts once the customer has it.",
    "No answer to a quote after three days? Call and ask whether anything in it is unclear.",
    "Write down what a quote does not include, such as making good or waste disposal. It saves the argument later.",
    "Photograph the site before you start, including any damage that is already there.",
    "Log your hours before you drive off. By Friday, the odd half hours are forgotten and never billed.",
    'When a customer says "while you\'re here", agree the price of the extra work in a message before you start.',
    "Ask for a deposit that covers the materials before you order anything made to measure.",
    "Save gate codes and parking hints in the site's access note, so nobody has to phone you from the door.",
    "Chase an overdue invoice on the first day, with a friendly call. Ask for a payment date and note it down.",
    "Book jobs in the same area on the same day. An hour less in the van is an hour you can bill.",
    "Adding 25% to your costs leaves you 20% of the price. Check that your margin earns what you think it does.",
    "Move the VAT from each payment to a separate account the day it arrives. Then the tax bill is already covered.",
    "Confirm tomorrow's appointments with a short message this afternoon, and ask who will let you in.",
    "Compare planned and logged hours on your last three jobs. If all ran over, add the difference to your next quote.",
    "Screws, sealant, blades and bin bags cost money too. Put a line for small materials on every quote.",
    "Running late? Call before the agreed time and give a new one that you can keep.",
    "Ask for a review at the handover, while the customer is looking at the finished work. Send the link right then.",
    "Give each quote an expiry date, so that a supplier's price rise doesn't come out of your pocket.",
    "Keep half a day free each week. An emergency or an overrun then won't push every other customer back.",
    "If the price is too high for a customer, offer less work for less money. A discount comes straight off profit.",
    "Load the van the evening before, from the job's material list. One trip to the supplier can cost a morning.",
    "Your hourly rate has to pay for travel, quotes, holidays and sick days. Divide yearly costs by billable hours.",
    "Photograph pipes and cables, with a tape measure in the picture, before you close a wall, floor or trench.",
    "Book the next service or seasonal visit before you leave. Repeat work fills the quiet months.",
    "For a company or landlord, ask who approves invoices and whether they need an order number before you start.",
    "Once a year, ask two other suppliers to price the ten things you buy most. Then talk to your usual one.",
    "Note the serial numbers of your power tools, and check whether your insurance covers them in the van overnight.",
    "On a new site, take two minutes to show the team the stopcock, the fuse box and the first-aid kit.",
    "Walk through the finished job with the customer and fix small things at once. A second visit is unpaid.",
    "Quiet weeks ahead? Call five customers you haven't seen for a year and offer a check-up.",
]

TIPS = [Tip(id=f"tip-{day}", day=day, text=text) for day, text in enumerate(_TIP_TEXTS, start=1)]


def get_tip(tip_date: date) -> Tip:
    return TIPS[tip_date.day - 1]
