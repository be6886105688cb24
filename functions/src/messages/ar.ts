import type { Messages } from './en';

export const ar: Messages = {
  priceDrop: {
    title: (product) => `انخفض السعر: ${product}`,
    text: (price, target) => `السعر الآن ${price}. سعرك المستهدف ${target}.`,
  },
  signIn: {
    subject: 'رمز تسجيل الدخول إلى Duemap',
    heading: 'رمز تسجيل الدخول',
    instruction: (minutes) =>
      `أدخل هذا الرمز في Duemap. يُستخدم مرة واحدة وتنتهي صلاحيته خلال ${minutes} دقائق.`,
    footer: 'إذا لم تطلب هذا الرمز فتجاهل هذه الرسالة. لا تشارك الرمز مع أي شخص.',
  },
  reminder: {
    heading: 'تذكيراتك',
    instruction:
      'افتح Duemap للاطلاع على التفاصيل. تبقى الأسماء على هاتفك، لذا لا تظهر في هذه الرسالة.',
    footer: 'تصلك هذه الرسالة لأنك فعّلت التذكيرات بالبريد الإلكتروني في Duemap.',
    payments: {
      card: 'دفعة بطاقة مستحقة',
      loan: 'قسط قرض مستحق',
      line: 'دفعة خط ائتمان مستحقة',
      plan: 'قسط خطة دفع مستحق',
      subscription: 'تجديد اشتراك',
    },
    events: {
      checkStatement: 'راجع كشف حساب بطاقتك',
      planEnd: 'انتهاء خطة الدفع',
      trialEnd: 'انتهاء الفترة التجريبية',
      expiry: 'انتهاء صلاحية النقاط',
    },
  },
  unsubscribe: {
    action: 'إلغاء الاشتراك',
    confirm: {
      heading: 'هل تريد إيقاف تذكيرات البريد الإلكتروني؟',
      text: 'ستستمر الإشعارات على هاتفك.',
    },
    done: {
      heading: 'تم إيقاف تذكيرات البريد الإلكتروني',
      text: 'لإعادة تفعيلها، سجّل الدخول مجددًا في Duemap.',
    },
    invalid: {
      heading: 'هذا الرابط لا يعمل',
      text: 'استخدم الرابط الوارد في آخر تذكير، أو سجّل الخروج من Duemap.',
    },
  },
};
